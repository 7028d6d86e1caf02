import { randomUUID } from 'node:crypto';
import type { Dependencies } from '../../apps/server/src/dependencies.ts';
import { saveImage } from '../../apps/server/src/features/files/images.ts';
import { getFakeEmail } from '../fakes/fake-id-token.ts';
import { renderGlyph } from '../scripts/render-glyph.ts';
import { seedClients } from './demo-clients.ts';
import { seedExpenses } from './demo-expenses.ts';
import { seedForms } from './demo-forms.ts';
import { seedLeads } from './demo-leads.ts';
import { seedPriceBook } from './demo-price-book.ts';
import { seedProjects } from './demo-projects.ts';
import { seedWebsite } from './demo-website.ts';
import { seedInvoices, seedWeek } from './demo-work.ts';
import { DEMO_TIMEZONE, DemoWriter } from './demo-writer.ts';
import { buildBusiness, type BusinessSetup } from '@trade-service/domain';
import { lightColors } from '@trade-service/theme';

/** Gives the fake sign-in's `accountName` a plumbing business with work dated around today, unless the account exists. */
export async function seedDemoBusiness(dependencies: Dependencies, accountName: string): Promise<void> {
  const { database, fileStorage, clock } = dependencies;
  const user = await database
    .insertInto('users')
    .values({ provider: 'google', subject: accountName, email: getFakeEmail(accountName) })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!user) return;

  const businessId = randomUUID();
  const logoFileId = randomUUID();
  const logo = await renderGlyph('droplets', {
    size: 480,
    glyphSize: 270,
    color: lightColors.accent,
    background: lightColors.brandSurface,
  });

  const setup: BusinessSetup = {
    name: 'Harbour Plumbing',
    abn: '51824753556',
    gstRegistered: true,
    defaultGstCode: 'GST',
    logoFileId,
    email: 'hello@example.com',
    phone: '+61491570006',
    invoicePrefix: 'INV-',
    timezone: DEMO_TIMEZONE,
  };
  await database
    .insertInto('businesses')
    .values({
      ...buildBusiness(businessId, setup, clock.now()),
      ownerUid: user.id,
      subscriptionState: 'active',
      address: 'PO Box 12, Newtown NSW 2042',
      licence: '000000C',
      bankAccount: { name: 'Harbour Plumbing', bsb: '000000', number: '00000000' },
      payId: 'hello@example.com',
      nextInvoiceNo: 130,
      nextQuoteNo: 29,
    })
    .execute();

  await saveImage(fileStorage, { businessId, fileId: logoFileId }, logo);

  const demo = new DemoWriter(dependencies, businessId);
  const clientIds = await seedClients(demo);
  await seedLeads(demo);
  await seedPriceBook(demo);
  await seedWebsite(dependencies, businessId);
  await seedExpenses(demo, (fileId, image) => saveImage(fileStorage, { businessId, fileId }, image));
  await seedInvoices(demo, clientIds);
  await seedWeek(demo, clientIds);
  await seedProjects(demo, clientIds);
  await seedForms(demo, clientIds);
}
