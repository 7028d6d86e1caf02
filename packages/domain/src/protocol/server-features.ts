import { z } from 'zod';

/** The features whose provider a server may leave unconfigured. */
export const serverFeaturesSchema = z.object({ cardPayments: z.boolean(), sms: z.boolean(), xero: z.boolean() });
export type ServerFeatures = z.infer<typeof serverFeaturesSchema>;
