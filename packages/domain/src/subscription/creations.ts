import { createInvoiceInputSchema } from '../invoices/create-invoice.ts';
import type { MutationName } from '../mutations/phone-mutations.ts';
import type { StoreReader } from '../store/store.ts';

/**
 * What a lapse does to each mutation. A new record of its own is blocked. An addition to an existing record, such as a
 * job's note or an invoice's adjustment note, counts as an edit, and so do the price book and the website's draft.
 */
const lapseRules: Record<MutationName, 'blocked' | 'allowed'> = {
  createClient: 'blocked',
  importClients: 'blocked',
  createLead: 'blocked',
  convertLead: 'blocked',
  createQuote: 'blocked',
  createJob: 'blocked',
  createProject: 'blocked',
  createInvoice: 'blocked',
  createStageInvoice: 'blocked',
  createFormTemplate: 'blocked',
  createExpense: 'blocked',

  updateBusiness: 'allowed',
  updateClient: 'allowed',
  deleteClient: 'allowed',
  createLocation: 'allowed',
  updateLocation: 'allowed',
  updateLead: 'allowed',
  markLeadContacted: 'allowed',
  deleteLead: 'allowed',
  updateQuote: 'allowed',
  deleteQuote: 'allowed',
  declineQuote: 'allowed',
  acceptQuote: 'allowed',
  updateJob: 'allowed',
  scheduleJob: 'allowed',
  cancelJob: 'allowed',
  addJobItem: 'allowed',
  linkMaterial: 'allowed',
  renameProject: 'allowed',
  deleteProject: 'allowed',
  addMilestone: 'allowed',
  updateMilestone: 'allowed',
  deleteMilestone: 'allowed',
  startVisit: 'allowed',
  completeVisit: 'allowed',
  reopenVisit: 'allowed',
  skipVisit: 'allowed',
  addVisit: 'allowed',
  moveVisits: 'allowed',
  undoVisitMoves: 'allowed',
  setBookingStatuses: 'allowed',
  skipVisits: 'allowed',
  setSkipReminders: 'allowed',
  acceptRequestedTime: 'allowed',
  endSeries: 'allowed',
  saveExtraItem: 'allowed',
  deleteExtraItem: 'allowed',
  markNotificationsRead: 'allowed',
  updateInvoice: 'allowed',
  deleteInvoice: 'allowed',
  voidInvoice: 'allowed',
  reissueInvoice: 'allowed',
  recordPayment: 'allowed',
  reversePayment: 'allowed',
  recordRefund: 'allowed',
  createAdjustmentNote: 'allowed',
  createSavedItem: 'allowed',
  updateSavedItem: 'allowed',
  deleteSavedItem: 'allowed',
  recordSavedItemUse: 'allowed',
  updateFormTemplate: 'allowed',
  deleteFormTemplate: 'allowed',
  chooseJobForms: 'allowed',
  addJobForm: 'allowed',
  removeJobForm: 'allowed',
  answerFormField: 'allowed',
  addFormPhoto: 'allowed',
  removeFormPhoto: 'allowed',
  completeFormEntry: 'allowed',
  deleteFormEntry: 'allowed',
  updateExpense: 'allowed',
  deleteExpense: 'allowed',
  createJobNote: 'allowed',
  updateJobNote: 'allowed',
  deleteJobNote: 'allowed',
  createJobPhoto: 'allowed',
  deleteJobPhoto: 'allowed',
  createWebsite: 'allowed',
  updateWebsite: 'allowed',
};

const rulesByName = new Map(Object.entries(lapseRules));

/** Returns true if a lapse blocks the mutation. */
export async function isCreation(
  store: StoreReader,
  { name, input }: { name: string; input: unknown },
): Promise<boolean> {
  if (name === 'createInvoice' && (await isInvoiceForCompletedWork(store, input))) return false;
  return rulesByName.get(name) === 'blocked';
}

/** A payment on the spot needs an invoice to be recorded against. Sending that invoice is still blocked. */
async function isInvoiceForCompletedWork(store: StoreReader, input: unknown): Promise<boolean> {
  const jobId = createInvoiceInputSchema.safeParse(input).data?.jobId;
  if (!jobId) return false;
  return (await store.list('visits', 'jobId', jobId)).some(({ state }) => state === 'done');
}
