import type { Dependencies } from '../../dependencies.ts';
import { renderEmail } from '../../pages/render-email.ts';
import type { QueuedTask } from '../../tasks/task-queue.ts';
import { getPaymentDetails } from '../documents/seller-details.ts';

const APP_NAME = 'Trade Service';

/** Warns the owner at their sign-in address, which someone who holds their phone cannot change in the app. */
export async function emailBankDetailsChange(
  { database, emailSender }: Dependencies,
  { businessId, previousEmail }: QueuedTask<'emailBankDetailsChange'>,
): Promise<void> {
  const business = await database
    .selectFrom('businesses')
    .innerJoin('users', 'users.id', 'businesses.ownerUid')
    .select(['name', 'bankAccount', 'payId', 'users.email as ownerEmail'])
    .where('businesses.id', '=', businessId)
    .executeTakeFirstOrThrow();

  await emailSender.send({
    to: business.ownerEmail ?? previousEmail,
    fromName: APP_NAME,
    subject: 'Your bank details were changed',
    ...renderEmail({
      senderName: APP_NAME,
      logo: null,
      heading: 'Your bank details were changed',
      paragraphs: [`The payment details that ${business.name} shows on invoices have just been changed.`],
      details: getPaymentDetails(business),
      action: null,
      footer: "If this wasn't you, open the app and correct them under Bank details straight away.",
    }),
  });
}
