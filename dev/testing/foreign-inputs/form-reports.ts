import { randomUUID } from 'node:crypto';
import { EMAIL_DESTINATION, type TestOwner } from '../test-owner.ts';
import { completeFormEntry, getFormEntryId } from '@trade-service/domain';
import { buildFormField, insertJobWithForm } from '@trade-service/domain/testing';

/** Returns, by route, the response to `otherOwner` asking for a report of `owner`. */
export async function requestForeignFormReport(
  owner: TestOwner,
  otherOwner: TestOwner,
): Promise<Record<string, Response>> {
  const entry = await owner.write((context) => insertJobWithForm(context, [buildFormField('text')]));
  await owner.write((context) => completeFormEntry(context, { entry }));
  const path = `/api/formEntries/${getFormEntryId(entry)}`;
  return {
    'GET /api/formEntries/:entryId/pdf': await otherOwner.request('GET', `${path}/pdf`),
    'POST /api/formEntries/:entryId/email': await otherOwner.request('POST', `${path}/email`, {
      deliveryId: randomUUID(),
      recipient: EMAIL_DESTINATION.recipient,
      shouldAllowMissingFiles: false,
    }),
  };
}
