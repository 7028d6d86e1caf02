import { z } from 'zod';
import { updateBusiness, updateBusinessInputSchema } from '../business/update-business.ts';
import { importClients, importClientsInputSchema } from '../client-import/import-clients.ts';
import { createClient, createClientInputSchema } from '../clients/create-client.ts';
import { createLocation, createLocationInputSchema } from '../clients/create-location.ts';
import { deleteClient, deleteClientInputSchema } from '../clients/delete-client.ts';
import { updateClient, updateClientInputSchema } from '../clients/update-client.ts';
import { updateLocation, updateLocationInputSchema } from '../clients/update-location.ts';
import { DomainError } from '../errors/domain-error.ts';
import {
  createExpense,
  createExpenseInputSchema,
  deleteExpense,
  deleteExpenseInputSchema,
  updateExpense,
  updateExpenseInputSchema,
} from '../expenses/edit-expenses.ts';
import {
  deleteExtraItem,
  deleteExtraItemInputSchema,
  saveExtraItem,
  saveExtraItemInputSchema,
} from '../extra-items/edit-extra-items.ts';
import {
  addJobForm,
  addJobFormInputSchema,
  chooseJobForms,
  chooseJobFormsInputSchema,
  removeJobForm,
  removeJobFormInputSchema,
} from '../forms/choose-job-forms.ts';
import {
  addFormPhoto,
  answerFormField,
  answerFormFieldInputSchema,
  completeFormEntry,
  completeFormEntryInputSchema,
  deleteFormEntry,
  deleteFormEntryInputSchema,
  formPhotoInputSchema,
  removeFormPhoto,
} from '../forms/edit-form-entry.ts';
import {
  createFormTemplate,
  createFormTemplateInputSchema,
  deleteFormTemplate,
  deleteFormTemplateInputSchema,
  updateFormTemplate,
  updateFormTemplateInputSchema,
} from '../forms/edit-form-templates.ts';
import { createAdjustmentNote, createAdjustmentNoteInputSchema } from '../invoices/create-adjustment-note.ts';
import { createInvoice, createInvoiceInputSchema } from '../invoices/create-invoice.ts';
import { createStageInvoice, createStageInvoiceInputSchema } from '../invoices/create-stage-invoice.ts';
import { deleteInvoice, deleteInvoiceInputSchema } from '../invoices/delete-invoice.ts';
import { recordPayment, recordPaymentInputSchema } from '../invoices/record-payment.ts';
import { recordRefund, recordRefundInputSchema } from '../invoices/record-refund.ts';
import { reissueInvoice, reissueInvoiceInputSchema } from '../invoices/reissue-invoice.ts';
import { reversePayment, reversePaymentInputSchema } from '../invoices/reverse-payment.ts';
import { updateInvoice, updateInvoiceInputSchema } from '../invoices/update-invoice.ts';
import { voidInvoice, voidInvoiceInputSchema } from '../invoices/void-invoice.ts';
import {
  createJobNote,
  createJobNoteInputSchema,
  deleteJobNote,
  deleteJobNoteInputSchema,
  updateJobNote,
  updateJobNoteInputSchema,
} from '../job-records/job-notes.ts';
import {
  createJobPhoto,
  createJobPhotoInputSchema,
  deleteJobPhoto,
  deleteJobPhotoInputSchema,
} from '../job-records/job-photos.ts';
import { addVisit, addVisitInputSchema } from '../jobs/add-visit.ts';
import { acceptRequestedTime, acceptRequestedTimeInputSchema } from '../jobs/booking.ts';
import { cancelJob, cancelJobInputSchema } from '../jobs/cancel-job.ts';
import { createJob, createJobInputSchema } from '../jobs/create-job.ts';
import { moveVisits, moveVisitsInputSchema, undoVisitMoves, undoVisitMovesInputSchema } from '../jobs/move-visits.ts';
import { scheduleJob, scheduleJobInputSchema } from '../jobs/schedule-job.ts';
import { endSeries, seriesInputSchema } from '../jobs/series.ts';
import { setBookingStatuses, setBookingStatusesInputSchema } from '../jobs/set-booking-statuses.ts';
import {
  setSkipReminders,
  setSkipRemindersInputSchema,
  skipVisits,
  skipVisitsInputSchema,
} from '../jobs/skip-visits.ts';
import { updateJob, updateJobInputSchema } from '../jobs/update-job.ts';
import { completeVisit, reopenVisit, skipVisit, startVisit, visitInputSchema } from '../jobs/visit-progress.ts';
import { convertLead, convertLeadInputSchema } from '../leads/convert-lead.ts';
import {
  createLead,
  createLeadInputSchema,
  deleteLead,
  leadIdInputSchema,
  markLeadContacted,
  updateLead,
  updateLeadInputSchema,
} from '../leads/edit-lead.ts';
import { countJsonBytes, limits } from '../limits.ts';
import { addJobItem, addJobItemInputSchema } from '../margins/add-job-item.ts';
import { linkMaterial, linkMaterialInputSchema } from '../margins/link-material.ts';
import { markNotificationsRead, markNotificationsReadInputSchema } from '../notifications/mark-notifications-read.ts';
import {
  createSavedItem,
  deleteSavedItem,
  recordSavedItemUse,
  savedItemIdInputSchema,
  savedItemInputSchema,
  updateSavedItem,
} from '../price-book/edit-price-book.ts';
import {
  addMilestone,
  addMilestoneInputSchema,
  deleteMilestone,
  milestoneIdInputSchema,
  updateMilestone,
  updateMilestoneInputSchema,
} from '../projects/edit-milestones.ts';
import {
  createProject,
  createProjectInputSchema,
  deleteProject,
  projectIdInputSchema,
  renameProject,
  renameProjectInputSchema,
} from '../projects/edit-project.ts';
import { acceptQuote, acceptQuoteInputSchema } from '../quotes/accept-quote.ts';
import { createQuote, createQuoteInputSchema } from '../quotes/create-quote.ts';
import { declineQuote, declineQuoteInputSchema } from '../quotes/decline-quote.ts';
import { deleteQuote, deleteQuoteInputSchema } from '../quotes/delete-quote.ts';
import { updateQuote, updateQuoteInputSchema } from '../quotes/update-quote.ts';
import {
  createWebsite,
  createWebsiteInputSchema,
  updateWebsite,
  updateWebsiteInputSchema,
} from '../website/edit-website.ts';
import type { MutationContext } from './mutation-context.ts';

/** The only mutations that a phone can push. Outboxes store these names, so a released name is never removed. */
export const phoneMutations = {
  updateBusiness: defineMutation(updateBusinessInputSchema, updateBusiness),
  createClient: defineMutation(createClientInputSchema, createClient),
  updateClient: defineMutation(updateClientInputSchema, updateClient),
  deleteClient: defineMutation(deleteClientInputSchema, deleteClient),
  createLocation: defineMutation(createLocationInputSchema, createLocation),
  updateLocation: defineMutation(updateLocationInputSchema, updateLocation),
  importClients: defineMutation(importClientsInputSchema, importClients),
  createLead: defineMutation(createLeadInputSchema, createLead),
  updateLead: defineMutation(updateLeadInputSchema, updateLead),
  markLeadContacted: defineMutation(leadIdInputSchema, markLeadContacted),
  convertLead: defineMutation(convertLeadInputSchema, convertLead),
  deleteLead: defineMutation(leadIdInputSchema, deleteLead),
  createQuote: defineMutation(createQuoteInputSchema, createQuote),
  updateQuote: defineMutation(updateQuoteInputSchema, updateQuote),
  deleteQuote: defineMutation(deleteQuoteInputSchema, deleteQuote),
  declineQuote: defineMutation(declineQuoteInputSchema, declineQuote),
  acceptQuote: defineMutation(acceptQuoteInputSchema, acceptQuote),
  createJob: defineMutation(createJobInputSchema, createJob),
  updateJob: defineMutation(updateJobInputSchema, updateJob),
  scheduleJob: defineMutation(scheduleJobInputSchema, scheduleJob),
  cancelJob: defineMutation(cancelJobInputSchema, cancelJob),
  addJobItem: defineMutation(addJobItemInputSchema, addJobItem),
  linkMaterial: defineMutation(linkMaterialInputSchema, linkMaterial),
  createProject: defineMutation(createProjectInputSchema, createProject),
  renameProject: defineMutation(renameProjectInputSchema, renameProject),
  deleteProject: defineMutation(projectIdInputSchema, deleteProject),
  addMilestone: defineMutation(addMilestoneInputSchema, addMilestone),
  updateMilestone: defineMutation(updateMilestoneInputSchema, updateMilestone),
  deleteMilestone: defineMutation(milestoneIdInputSchema, deleteMilestone),
  startVisit: defineMutation(visitInputSchema, startVisit),
  completeVisit: defineMutation(visitInputSchema, completeVisit),
  reopenVisit: defineMutation(visitInputSchema, reopenVisit),
  skipVisit: defineMutation(visitInputSchema, skipVisit),
  addVisit: defineMutation(addVisitInputSchema, addVisit),
  moveVisits: defineMutation(moveVisitsInputSchema, moveVisits),
  undoVisitMoves: defineMutation(undoVisitMovesInputSchema, undoVisitMoves),
  setBookingStatuses: defineMutation(setBookingStatusesInputSchema, setBookingStatuses),
  skipVisits: defineMutation(skipVisitsInputSchema, skipVisits),
  setSkipReminders: defineMutation(setSkipRemindersInputSchema, setSkipReminders),
  acceptRequestedTime: defineMutation(acceptRequestedTimeInputSchema, acceptRequestedTime),
  endSeries: defineMutation(seriesInputSchema, endSeries),
  saveExtraItem: defineMutation(saveExtraItemInputSchema, saveExtraItem),
  deleteExtraItem: defineMutation(deleteExtraItemInputSchema, deleteExtraItem),
  markNotificationsRead: defineMutation(markNotificationsReadInputSchema, markNotificationsRead),
  createInvoice: defineMutation(createInvoiceInputSchema, createInvoice),
  updateInvoice: defineMutation(updateInvoiceInputSchema, updateInvoice),
  deleteInvoice: defineMutation(deleteInvoiceInputSchema, deleteInvoice),
  voidInvoice: defineMutation(voidInvoiceInputSchema, voidInvoice),
  reissueInvoice: defineMutation(reissueInvoiceInputSchema, reissueInvoice),
  recordPayment: defineMutation(recordPaymentInputSchema, recordPayment),
  reversePayment: defineMutation(reversePaymentInputSchema, reversePayment),
  recordRefund: defineMutation(recordRefundInputSchema, recordRefund),
  createStageInvoice: defineMutation(createStageInvoiceInputSchema, createStageInvoice),
  createAdjustmentNote: defineMutation(createAdjustmentNoteInputSchema, createAdjustmentNote),
  createSavedItem: defineMutation(savedItemInputSchema, createSavedItem),
  updateSavedItem: defineMutation(savedItemInputSchema, updateSavedItem),
  deleteSavedItem: defineMutation(savedItemIdInputSchema, deleteSavedItem),
  recordSavedItemUse: defineMutation(savedItemIdInputSchema, recordSavedItemUse),
  createFormTemplate: defineMutation(createFormTemplateInputSchema, createFormTemplate),
  updateFormTemplate: defineMutation(updateFormTemplateInputSchema, updateFormTemplate),
  deleteFormTemplate: defineMutation(deleteFormTemplateInputSchema, deleteFormTemplate),
  chooseJobForms: defineMutation(chooseJobFormsInputSchema, chooseJobForms),
  addJobForm: defineMutation(addJobFormInputSchema, addJobForm),
  removeJobForm: defineMutation(removeJobFormInputSchema, removeJobForm),
  answerFormField: defineMutation(answerFormFieldInputSchema, answerFormField),
  addFormPhoto: defineMutation(formPhotoInputSchema, addFormPhoto),
  removeFormPhoto: defineMutation(formPhotoInputSchema, removeFormPhoto),
  completeFormEntry: defineMutation(completeFormEntryInputSchema, completeFormEntry),
  deleteFormEntry: defineMutation(deleteFormEntryInputSchema, deleteFormEntry),
  createExpense: defineMutation(createExpenseInputSchema, createExpense),
  updateExpense: defineMutation(updateExpenseInputSchema, updateExpense),
  deleteExpense: defineMutation(deleteExpenseInputSchema, deleteExpense),
  createJobNote: defineMutation(createJobNoteInputSchema, createJobNote),
  updateJobNote: defineMutation(updateJobNoteInputSchema, updateJobNote),
  deleteJobNote: defineMutation(deleteJobNoteInputSchema, deleteJobNote),
  createJobPhoto: defineMutation(createJobPhotoInputSchema, createJobPhoto),
  deleteJobPhoto: defineMutation(deleteJobPhotoInputSchema, deleteJobPhoto),
  createWebsite: defineMutation(createWebsiteInputSchema, createWebsite),
  updateWebsite: defineMutation(updateWebsiteInputSchema, updateWebsite),
};

export type MutationName = keyof typeof phoneMutations;
export type MutationInput<Name extends MutationName> = z.input<(typeof phoneMutations)[Name]['inputSchema']>;

/** Validates `input` and runs the phone mutation called `name`. */
export async function runMutation(context: MutationContext, name: string, input: unknown): Promise<void> {
  if (!isMutationName(name)) throw new DomainError('unknown_mutation', `${name} is not a phone mutation`);
  const byteCount = countJsonBytes(input);
  if (byteCount > limits.mutationBytes) {
    throw new DomainError(
      'too_large',
      `${name} input has ${byteCount} bytes; expected at most ${limits.mutationBytes}`,
    );
  }
  await phoneMutations[name].run(context, input);
}

function isMutationName(name: string): name is MutationName {
  return Object.hasOwn(phoneMutations, name);
}

interface MutationDefinition<Schema> {
  inputSchema: Schema;
  run(context: MutationContext, input: unknown): Promise<void>;
}

function defineMutation<Schema extends z.ZodType>(
  inputSchema: Schema,
  mutate: (context: MutationContext, input: z.output<Schema>) => Promise<void>,
): MutationDefinition<Schema> {
  return {
    inputSchema,
    async run(context, input) {
      const result = inputSchema.safeParse(input);
      if (!result.success) throw new DomainError('invalid_input', z.prettifyError(result.error));
      await mutate(context, result.data);
    },
  };
}
