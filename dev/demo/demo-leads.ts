import { randomUUID } from 'node:crypto';
import type { DemoWriter } from './demo-writer.ts';
import { leadFieldsSchema, receiveEnquiry, type LeadFields, type LeadStatus } from '@trade-service/domain';

// The phone numbers are from the ranges that ACMA reserves for fiction.
export async function seedLeads(demo: DemoWriter): Promise<void> {
  await addEnquiry(demo, demo.getInstant(0, '06:12'), {
    name: 'Jack Wu',
    phone: '0491 572 665',
    email: 'jack@example.com',
    address: '27 Station St, Tempe NSW 2044',
    message: 'No hot water since last night. Can you come out today or tomorrow?',
  });
  await addEnquiry(demo, demo.getInstant(-1, '20:05'), {
    name: 'Thomas Nguyen',
    phone: '0491 570 157',
    email: null,
    address: '5/60 Marion St, Leichhardt NSW 2040',
    message: 'You fixed our taps last year. We are renovating the ensuite at our rental and need a rough-in price.',
  });
  await addManualLead(demo, demo.getInstant(-4, '13:30'), 'contacted', {
    name: 'Ruby Walsh',
    phone: '0491 572 983',
    email: null,
    address: '11 Reiby St, Enmore NSW 2042',
    message: 'Gas bayonet for the back deck.',
  });
  await addManualLead(demo, demo.getInstant(-19, '10:10'), 'lost', {
    name: 'Omar Haddad',
    phone: '0491 573 770',
    email: null,
    address: '',
    message: 'Replace two toilets and a laundry tub. Needed it before the weekend.',
  });
}

function addEnquiry(demo: DemoWriter, createdAt: string, fields: LeadFields): Promise<void> {
  const enquiry = { ...leadFieldsSchema.parse(fields), leadId: randomUUID() };
  // Without the server's capabilities nothing is notified, so the demo's unread notifications stay as they are.
  return demo.write(createdAt, (context) => receiveEnquiry({ ...context, server: null }, enquiry));
}

async function addManualLead(
  demo: DemoWriter,
  createdAt: string,
  status: LeadStatus,
  fields: LeadFields,
): Promise<void> {
  const leadId = randomUUID();
  await demo.mutate(createdAt, 'createLead', { ...fields, leadId });
  await demo.mutate(createdAt, 'updateLead', { leadId, changes: { status } });
}
