import {
  DomainError,
  formatDayAndTime,
  setSkipReminders,
  type CancellationRequest,
  type DeliveryOutcome,
} from '@trade-service/domain';
import { compact } from 'es-toolkit';
import type { Dependencies } from '../../dependencies.ts';
import { writeBusiness } from '../../sync/write-business.ts';
import { sendMessage } from '../documents/send-message.ts';
import { loadCancellation, type Cancellation } from './cancellation.ts';
import { deliverVisitMessage, loadVisitView, type VisitKey, type VisitMessage, type VisitView } from './visit-view.ts';

/** Tells the client that a visit was skipped, its series ended or its job cancelled. */
export function sendCancellation(
  dependencies: Dependencies,
  command: VisitKey & CancellationRequest,
): Promise<DeliveryOutcome> {
  return sendMessage(dependencies, {
    ...command,
    documentTable: 'visits',
    documentId: command.visitId,
    purpose: 'cancellation',
    async prepare({ store }) {
      const { id, state } = await store.get('visits', command.visitId);
      if (state !== 'skipped') {
        throw new DomainError('visit_not_skipped', `Visit ${id} has state ${state}; expected skipped`);
      }
    },
    async deliver() {
      const view = await loadVisitView(dependencies, command);
      const cancellation = await loadCancellation(dependencies, command, view);
      await deliverVisitMessage(dependencies, command, view, buildCancellationMessage(view, cancellation));
      await writeBusiness(dependencies, command.businessId, (context) =>
        setSkipReminders(context, { visitIds: [command.visitId], hasSkipReminder: false }),
      );
    },
  });
}

function buildCancellationMessage(
  { visit, title, seller, buyer, timezone }: VisitView,
  { noun, isSeriesEnded, outlook }: Cancellation,
): VisitMessage {
  const when = formatDayAndTime(visit.startAt, timezone);
  return {
    heading: isSeriesEnded ? 'Your regular visits are ending' : `Your ${noun} on ${when} is cancelled`,
    summary: compact([`${seller.name} has cancelled your ${noun} on ${when}: ${title}.`, outlook]).join(' '),
    details: buyer.address ? [{ label: 'Address', value: buyer.address }] : [],
    action: null,
  };
}
