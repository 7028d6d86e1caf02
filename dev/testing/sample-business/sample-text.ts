import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import type { Random } from './random.ts';
import type { LineItem } from '@trade-service/domain';

const splitList = (text: string): string[] => text.trim().split(/\s*,\s*/);

const firstNames = splitList(`
  Olivia, Jack, Priya, Noah, Mei, William, Charlotte, Omar, Isla, Thomas, Renée, Lachlan, Amelia, Minh, Grace, Harry,
  Zoë, Luca, Ruby, Arjun, Matilda, Con, Sienna, Hamish, Fatima, Bruce, Chloe, Wei, Narelle, Dimitri, Aisha, Craig`);
const lastNames = splitList(`
  Smith, Nguyen, Jones, Williams, Brown, Wilson, Taylor, Singh, Chen, O'Brien, Kelly, Papadopoulos, Martin, Haddad,
  Anderson, Rossi, Thompson, Patel, Walker, Tran, Ryan, Müller, Campbell, Kim, Harris, Raman, McDonald, Li, Walsh,
  Fraser, Kowalski, Murphy, De Silva, King, Stewart, Wu, Hughes, Costa, Bennett, Sharma`);
const streets = splitList(`
  Kent St, Station St, Victoria Rd, George St, Wattle Ave, Park Rd, Church St, Banksia Cres, Railway Pde, Albert St,
  Marion St, High St, Ocean View Dr, Elizabeth St, Boronia Pl, Macquarie St, Short St, Bay Rd, Waratah Ave, Reiby St`);
const suburbs = splitList(`
  Newtown NSW 2042, Tempe NSW 2044, Leichhardt NSW 2040, Marrickville NSW 2204, Balmain NSW 2041, Glebe NSW 2037,
  Ashfield NSW 2131, Dulwich Hill NSW 2203, Five Dock NSW 2046, Redfern NSW 2016, Earlwood NSW 2206, Mascot NSW 2020`);
const rooms = splitList('kitchen, ensuite, laundry, main bathroom, garage, back deck, granny flat, roof');

const jobTitles = splitList(`
  Hot water replacement, Blocked drain, Leaking tap, Toilet repair, Gas bayonet, Burst pipe, Gutter clean, Rough-in,
  Dishwasher connection, Backflow test, Shower reseal, Stormwater repair, Pump service, Water filter installation`);
export const suppliers = splitList(`
  Pipe & Valve Co, Inner West Hardware, Harbour Fuel, Trade Tools Direct, Metro Plumbing Supplies, Southern Hire,
  Coastal Insurance, Quick Print, City Tyres, Dave's Excavations`);

export const catalogue: LineItem[] = [
  buildService('Call-out and first hour', 160),
  buildService('Labour, per hour', 120),
  buildService('Jet blast a drain', 380),
  buildService('Camera inspection', 220),
  buildService('Rubbish removal', 65),
  buildMaterial('250 L electric hot water unit', 1180),
  buildMaterial('Tempering valve', 95),
  buildMaterial('Basin mixer', 145),
  buildMaterial('20 mm copper pipe, per metre', 24),
  buildMaterial('Toilet inlet valve', 48),
];

export function pickContact(random: Random): { name: string; email: string | null; phone: string } {
  const name = `${random.pickItem(firstNames)} ${random.pickItem(lastNames)}`;
  const mailbox = `${name.toLowerCase().replace(/[^a-z]/g, '')}${random.pickInteger(1, 999)}`;
  return {
    name,
    email: random.isWithin(85) ? `${mailbox}@example.com` : null,
    phone: `+614${random.pickInteger(10_000_000, 39_999_999)}`,
  };
}

export function pickAddress(random: Random): string {
  return `${random.pickInteger(1, 240)} ${random.pickItem(streets)}, ${random.pickItem(suburbs)}`;
}

export function pickJobTitle(random: Random): string {
  const title = random.pickItem(jobTitles);
  return random.isWithin(50) ? `${title}, ${random.pickItem(rooms)}` : title;
}

/** Returns 1 to 6 lines, or up to 25 for 3% of the calls. */
export function pickItems(random: Random): LineItem[] {
  const lineCount = random.pickInteger(1, random.isWithin(3) ? 25 : 6);
  return range(lineCount).map(() => ({
    ...random.pickItem(catalogue),
    id: randomUUID(),
    qty: random.pickItem([1, 1, 1, 2, 3, 4]),
  }));
}

/** Returns one line for a fifth of the calls, and none for the rest. */
export function pickExtraLines(random: Random): LineItem[] {
  return random.isWithin(20) ? [{ ...random.pickItem(catalogue), id: randomUUID() }] : [];
}

function buildService(description: string, priceDollars: number): LineItem {
  return { id: randomUUID(), description, kind: 'service', qty: 1, unitPriceCents: priceDollars * 100, gstCode: 'GST' };
}

function buildMaterial(description: string, priceDollars: number): LineItem {
  return { ...buildService(description, priceDollars), kind: 'material', unitCostCents: priceDollars * 65 };
}
