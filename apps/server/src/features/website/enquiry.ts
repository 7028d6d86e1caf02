import {
  deriveId,
  formatPhone,
  getErrorCode,
  getMutationDate,
  leadFieldsSchema,
  MINUTES_PER_DAY,
  receiveEnquiry,
  type LeadFields,
} from '@trade-service/domain';
import { mapValues } from 'es-toolkit';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies.ts';
import { consumeRateLimit, type RateLimit } from '../../http/rate-limit.ts';
import { writeBusiness } from '../../sync/write-business.ts';
import type { Site } from './site.ts';

const ENQUIRIES_PER_ADDRESS = { maxRequestCount: 5, windowMinutes: 1 };
const ENQUIRIES_PER_WEBSITE = { maxRequestCount: 200, windowMinutes: MINUTES_PER_DAY };

// A browser submits each line break as CRLF, but counts it as one character against `maxlength`.
const formTextSchema = z
  .string()
  .overwrite((text) => text.replaceAll('\r\n', '\n'))
  .catch('');

/** Accepts any text, so that a mistake is shown beside its field with what was typed. */
export const enquiryFormSchema = z.object({
  name: formTextSchema,
  phone: formTextSchema,
  email: formTextSchema,
  address: formTextSchema,
  message: formTextSchema,
  /** The honeypot: people never see this field, and scripts fill it in. */
  subject: formTextSchema,
});
export type EnquiryForm = z.infer<typeof enquiryFormSchema>;

export interface EnquiryRefusal {
  statusCode: number;
  message: string;
  values: EnquiryForm;
  fieldErrors: Partial<Record<keyof LeadFields, string>>;
}

/** Saves an enquiry as a lead. Returns null on success, and otherwise what the form should show. */
export async function submitEnquiry(
  dependencies: Dependencies,
  { businessId, seller, content }: Site,
  values: EnquiryForm,
  { ip, log }: Pick<FastifyRequest, 'ip' | 'log'>,
): Promise<EnquiryRefusal | null> {
  if (values.subject !== '') return null;
  const buildRefusal = (statusCode: number, message: string, fieldErrors = {}): EnquiryRefusal => ({
    statusCode,
    message,
    values,
    fieldErrors,
  });
  const callText = `call us on ${formatPhone(seller.phone)}`;
  if (!content.hasContactForm) {
    return buildRefusal(409, `We've stopped taking enquiries through this form. Please ${callText}.`);
  }

  const { fields, fieldErrors } = validateEnquiry(values);
  if (!fields) return buildRefusal(422, 'Please check the details below.', fieldErrors);

  try {
    if (await isOverLimit(dependencies, { ...ENQUIRIES_PER_ADDRESS, key: `enquiry address ${ip}` })) {
      return buildRefusal(
        429,
        `That's more than ${ENQUIRIES_PER_ADDRESS.maxRequestCount} enquiries in a minute. Wait a minute and send it again.`,
      );
    }
    if (await isOverLimit(dependencies, { ...ENQUIRIES_PER_WEBSITE, key: `enquiry website ${businessId}` })) {
      return buildRefusal(
        429,
        `This form has reached its limit of ${ENQUIRIES_PER_WEBSITE.maxRequestCount} enquiries for today. Please ${callText}.`,
      );
    }
    await saveEnquiry(dependencies, businessId, fields);
    return null;
  } catch (error) {
    log.error({ err: error }, 'Saving an enquiry failed');
    return buildRefusal(500, `Something went wrong at our end. Send it again, or ${callText}.`);
  }
}

function validateEnquiry(values: EnquiryForm): {
  fields: LeadFields | null;
  fieldErrors: EnquiryRefusal['fieldErrors'];
} {
  const { data: fields = null, error } = leadFieldsSchema.safeParse(values);
  const fieldErrors = error ? mapValues(z.flattenError(error).fieldErrors, (messages) => messages?.[0]) : {};
  if (values.phone.trim() !== '' || values.email.trim() !== '') return { fields, fieldErrors };
  return { fields: null, fieldErrors: { ...fieldErrors, phone: 'Enter a phone number or an email, so we can reply.' } };
}

async function isOverLimit(dependencies: Dependencies, limit: RateLimit): Promise<boolean> {
  try {
    await consumeRateLimit(dependencies, limit);
    return false;
  } catch (error) {
    if (getErrorCode(error) === 'rate_limited') return true;
    throw error;
  }
}

// The id comes from the fields and the date, so a double tap or a resubmitted form gives one lead.
function saveEnquiry(dependencies: Dependencies, businessId: string, fields: LeadFields): Promise<void> {
  return writeBusiness(dependencies, businessId, (context) => {
    const leadId = deriveId(businessId, `enquiry ${getMutationDate(context)} ${JSON.stringify(fields)}`);
    return receiveEnquiry(context, { ...fields, leadId });
  });
}
