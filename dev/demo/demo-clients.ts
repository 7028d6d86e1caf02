import { randomUUID } from 'node:crypto';
import type { DemoWriter } from './demo-writer.ts';

export type DemoClientIds = Record<
  'priya' | 'tom' | 'strata' | 'ana' | 'mia' | 'cafe' | 'lena' | 'sam' | 'dev',
  string
>;

// The phone numbers are from the ranges that ACMA reserves for fiction.
export async function seedClients(demo: DemoWriter): Promise<DemoClientIds> {
  const clientIds = {
    priya: await demo.addClient({
      name: 'Priya Raman',
      phone: '0491 570 156',
      email: 'priya@example.com',
      address: '14 Kent St, Newtown NSW 2042',
      accessNotes: 'Side gate, code 4471. Dog is friendly.',
      notes: 'Works from home on Tuesdays. Prefers a text to a call.',
    }),
    tom: await demo.addClient({
      name: 'Tom Nguyen',
      phone: '0491 570 157',
      email: 'tom@example.com',
      address: '3 Byrne St, Leichhardt NSW 2040',
    }),
    strata: await demo.addClient({
      name: 'Bay Strata',
      phone: '02 5550 1234',
      email: 'accounts@example.com',
      address: '88 Darling St, Balmain NSW 2041',
      accessNotes: 'Key safe beside the bin room.',
      notes: 'Put the strata plan number on every invoice.',
    }),
    ana: await demo.addClient({
      name: 'Ana Silva',
      phone: '0491 570 158',
      email: null,
      address: '2/9 Park Rd, Marrickville NSW 2204',
    }),
    mia: await demo.addClient({
      name: 'Mia Chen',
      phone: '0491 570 159',
      email: 'mia@example.com',
      address: '41 Ferry Rd, Glebe NSW 2037',
    }),
    cafe: await demo.addClient({
      name: 'Corner Café',
      phone: '02 5550 8870',
      email: 'cafe@example.com',
      address: '210 King St, Newtown NSW 2042',
      accessNotes: 'Park in the rear lane, and knock at the kitchen door.',
    }),
    lena: await demo.addClient({
      name: 'Lena Kovač',
      phone: '0491 570 110',
      email: 'lena@example.com',
      address: '7 Wells St, Annandale NSW 2038',
    }),
    sam: await demo.addClient({
      name: 'Sam O’Brien',
      phone: '0491 570 313',
      email: 'sam@example.com',
      address: '56 Hill St, Dulwich Hill NSW 2203',
    }),
    dev: await demo.addClient({
      name: 'Dev Patel',
      phone: '0491 570 737',
      email: 'dev@example.com',
      address: '19 Bourne St, Petersham NSW 2049',
    }),
  };

  await demo.mutate(demo.getInstant(-90, '09:00'), 'createLocation', {
    locationId: randomUUID(),
    clientId: clientIds.strata,
    label: 'Rozelle block',
    address: '12 Evans St, Rozelle NSW 2039',
    accessNotes: 'Ask the building manager for the plant room key.',
  });
  return clientIds;
}
