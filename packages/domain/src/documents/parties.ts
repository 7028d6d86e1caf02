import { z } from 'zod';
import { businessFieldsSchema, type Business } from '../business/business.ts';
import type { StoreReader } from '../store/store.ts';
import type { DocumentContent } from './document-content.ts';

export const sellerSchema = businessFieldsSchema.pick({
  name: true,
  abn: true,
  gstRegistered: true,
  logoFileId: true,
  email: true,
  phone: true,
  address: true,
  licence: true,
  bankAccount: true,
  payId: true,
});
export type Seller = z.infer<typeof sellerSchema>;

export const buyerSchema = z.object({ name: z.string(), address: z.string() });
export type Buyer = z.infer<typeof buyerSchema>;

export function getSeller(business: Business): Seller {
  return sellerSchema.parse(business);
}

export async function getBuyer(store: StoreReader, { clientId, locationId }: DocumentContent): Promise<Buyer> {
  const client = await store.get('clients', clientId);
  const location = locationId === null ? null : await store.get('locations', locationId);
  return { name: client.name, address: location?.address ?? '' };
}
