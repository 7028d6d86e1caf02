import { z } from 'zod';
import { idSchema } from '../fields/id.ts';
import { shortTextSchema, textSchema } from '../fields/text.ts';

export const tradeSchema = z.enum([
  'plumbing',
  'electrical',
  'cleaning',
  'landscaping',
  'pest_control',
  'pool_service',
  'locksmithing',
  'appliance_repair',
  'other',
]);
export type Trade = z.infer<typeof tradeSchema>;

export const tradeLabels: Record<Trade, string> = {
  plumbing: 'Plumbing',
  electrical: 'Electrical',
  cleaning: 'Cleaning',
  landscaping: 'Landscaping',
  pest_control: 'Pest control',
  pool_service: 'Pool service',
  locksmithing: 'Locksmithing',
  appliance_repair: 'Appliance repair',
  other: 'Another trade',
};

export const websiteAccentSchema = z.enum(['green', 'blue', 'teal', 'purple', 'red', 'charcoal']);
export type WebsiteAccent = z.infer<typeof websiteAccentSchema>;

/** With the lengths below, these keep the page under 30 KB compressed. */
export const websiteLimits = { serviceCount: 24, areaCount: 60, faqCount: 12, photoCount: 12 } as const;

export const faqSchema = z.object({
  question: shortTextSchema.min(1, 'Enter the question.').max(150, 'Keep the question to 150 characters.'),
  answer: textSchema.min(1, 'Enter the answer.').max(1000, 'Keep the answer to 1,000 characters.'),
});
export type Faq = z.infer<typeof faqSchema>;

/** Everything that the owner edits, and that publishing freezes. */
export const websiteContentSchema = z.object({
  trade: tradeSchema,
  headline: shortTextSchema.min(1, 'Enter a headline.').max(90, 'Keep the headline to 90 characters.'),
  tagline: shortTextSchema,
  about: textSchema.max(3000, 'Keep this to 3,000 characters.'),
  services: z
    .array(shortTextSchema.min(1).max(60, 'Keep each service to 60 characters.'))
    .max(websiteLimits.serviceCount, `List up to ${websiteLimits.serviceCount} services.`),
  areas: z
    .array(shortTextSchema.min(1).max(40, 'Keep each area to 40 characters.'))
    .max(websiteLimits.areaCount, `List up to ${websiteLimits.areaCount} areas.`),
  faqs: z.array(faqSchema).max(websiteLimits.faqCount),
  /** The first is the cover. */
  photoFileIds: z.array(idSchema).max(websiteLimits.photoCount),
  accent: websiteAccentSchema,
  hasContactForm: z.boolean(),
  /** A sole trader's business address is often their home, so it is left out until they choose to show it. */
  isAddressShown: z.boolean(),
});
export type WebsiteContent = z.infer<typeof websiteContentSchema>;
