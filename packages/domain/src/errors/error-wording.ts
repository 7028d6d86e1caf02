/** Every error code, with the wording that the app shows for it. */
export const errorWording = {
  internal_error: 'Something went wrong. Please try again.',
  offline: "You're offline. Try again when you have reception.",
  server_unavailable: "We can't reach the server right now. Try again in a moment.",
  unauthenticated: 'Your sign-in has expired. Please sign in again.',
  invalid_identity: "We couldn't sign you in. Please try again.",
  invalid_input: "Some of the details aren't valid. Check them and try again.",
  too_large: 'This is too big to save. The limit is 1 MB of text.',
  not_found: 'This record has been deleted.',
  duplicate_id: 'This record already exists.',
  unknown_mutation: 'This change needs a newer version of the app.',
  business_required: 'Set up your business first.',
  number_already_used: 'That number has already been used. Choose another.',
  invalid_image: 'Use a JPEG, PNG or WebP picture up to 10 MB and 50 megapixels.',

  client_has_invoices: 'This client has invoices, which you need to keep. Archive the client instead.',
  client_has_work: 'This client has quotes or jobs. Archive the client instead.',
  location_of_other_client: 'That address belongs to a different client.',
  stale_items: 'The items were changed on another device.',
  stale_document: 'This was changed on another device. Check it and try again.',
  no_items: 'Add at least one item first.',
  total_negative: "The total can't be less than $0.",
  gst_negative: "A discount can't take off more GST than you charge. Change the discount's GST.",
  total_too_large: "The total can't be more than $10,000,000.",
  quote_expired: 'This quote has expired. Edit it and choose a later date.',
  quote_already_accepted: 'This quote has already been accepted.',
  quote_declined: 'This quote was declined.',
  quote_revised: 'This quote has been updated.',
  quote_already_sent: 'This quote has been sent, so it stays on record for this client.',
  job_closed: 'This job is finished or cancelled.',
  job_has_visits: "This job has several visits, so it can't become a one-off.",
  series_empty: 'No visits fall between the start and the end. Check the dates.',
  visit_finished: 'This visit has already been completed or skipped.',
  visit_already_billed: 'This visit is already on an invoice.',
  booking_changed: "This visit's time has changed. Check it and try again.",
  booking_closed: 'This visit has already started or passed.',
  requested_time_past: 'Choose a time in the future.',
  invoice_not_draft: "This invoice has been issued, so it can't be changed.",
  invoice_not_issued: 'This invoice is still a draft. Delete it instead.',
  invoice_void: 'This invoice is void.',
  invoice_has_payments: "This invoice has payments, so it can't be voided.",
  payment_not_reversible: "This payment can't be reversed.",
  sms_limit_reached: "You've reached today's limit of 200 text messages.",
  email_limit_reached: "You've reached today's limit of 1,000 emails.",
  recipient_refused: 'The address or number was refused. Check it and send again.',
  delivery_failed: "The message didn't go through. Please send it again.",
} as const;

export type ErrorCode = keyof typeof errorWording;

export function isErrorCode(code: string): code is ErrorCode {
  return Object.hasOwn(errorWording, code);
}
