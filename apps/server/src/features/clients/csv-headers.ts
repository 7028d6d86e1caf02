/**
 * The headers of each role, as matched against lower-case letters and digits only. The first role that matches wins.
 * If a role takes one value, the leftmost column that has one is used.
 */
const headerPatterns = {
  /** The name that the source product shows and invoices. */
  displayName:
    /^((customer|client|card|display|full|account)?names?|(customer|client)s?|(customer|client)(display|full)name)$/,
  /** Xero's name for the client. Beside a `displayName`, it is the person to ask for. */
  contactName: /^(contact(name|person)?|primarycontact)$/,
  firstName: /^(customer|client)?(first|given)(names?)?$/,
  middleName: /^(middle|additional)name$/,
  /** MYOB's "Co./Last Name" holds a company's name when there is no first name. */
  lastName: /^((customer|client)?(last|family|sur)name|last|(co|company|companyname)lastname)$/,
  contactFirstName: /^contactfirst(name)?$/,
  contactLastName: /^contact(last|lastname|surname)$/,
  company: /^(company|business|organi[sz]ation\d?|trading)(name)?$/,
  isCompany: /^iscompany$/,
  email:
    /^(customer|client|contact|main|primary|other|work|home|business|personal|billing|addr\d)?e?mail\d?(s|address(es)?|value)?\d?$/,
  phone:
    /^(customer|client|contact|main|companymain|primary|other|alt|alternate|work|home|business|office|billing|addr\d)?((mobile|mob|cell)(phone)?|phone|ph|telephone|tel|landline|ddi)\d?(s|numbers?|no|value)?\d?$|^contact(number|no)$/,
  notes: /^(customer|client)?(notes?|comments?|memo)$/,
};

const addressPartPatterns = {
  whole: /^(formatted|full)?$/,
  street: /^(street|line|street(line)?\d|line\d|\d|extended|unit)$/,
  poBox: /^pobox$/,
  suburb: /^(city|suburb|town|locality|(city|town|suburb)(city|town|suburb))$/,
  state: /^(state|region|province|state(province|region|territory))$/,
  postcode: /^(post(al)?code|zip(code)?|zippostalcode|pcode)$/,
  country: /^country(region)?$/,
};

/** The words that begin the headers of one address, in order of preference: where the work is done comes first. */
const ADDRESS_PREFIXES = [
  /^(service|property|site|job|physical|shipping|delivery)/,
  /^sa(?=address|city|region|postal|zip|country)/,
  /^address\d(?=\D)/,
  /^addr\d/,
  /^(customer|client)?/,
  /^home/,
  /^(business|work)/,
  /^(billing|postal|mailing|other)/,
  /^po(?=address|city|region|postal|zip|country)/,
];

type FieldRole = keyof typeof headerPatterns;
export type AddressPart = keyof typeof addressPartPatterns;

export type ColumnRole = { field: FieldRole } | { field: 'address'; part: AddressPart; group: string; rank: number };

export const NAME_FIELDS: ColumnRole['field'][] = [
  'displayName',
  'contactName',
  'firstName',
  'middleName',
  'lastName',
  'contactFirstName',
  'contactLastName',
  'company',
];

/** Returns the role of each column, or null where the header is not recognised. */
export function matchHeaders(headers: string[]): (ColumnRole | null)[] {
  let prefix = '';
  return headers.map((header) => {
    // MYOB writes "Addr 1 - Line 1" once, and then only "- Line 2" and "- City".
    const isContinuation = header.startsWith('-');
    if (!isContinuation) prefix = header.split(' - ')[0] ?? '';
    return matchHeader(toHeaderKey(isContinuation ? prefix + header : header));
  });
}

/** Drops remarks such as "(optional)", and everything but letters and digits. */
function toHeaderKey(header: string): string {
  return header
    .slice(0, 100)
    .toLowerCase()
    .replace(/\(.*?\)|[^a-z\d]/g, '');
}

function matchHeader(key: string): ColumnRole | null {
  const field = findMatchingKey(headerPatterns, key);
  if (field) return { field };

  for (const [rank, pattern] of ADDRESS_PREFIXES.entries()) {
    const group = pattern.exec(key)?.[0];
    if (group === undefined) continue;
    const suffix = key.slice(group.length);
    const part = findMatchingKey(addressPartPatterns, suffix.replace('address', ''));
    // "Home" or "Job" alone is not an address.
    if (part && suffix !== '') return { field: 'address', part, group, rank };
  }
  return null;
}

function findMatchingKey<Key extends string>(patterns: Record<Key, RegExp>, text: string): Key | undefined {
  return (Object.keys(patterns) as Key[]).find((key) => patterns[key].test(text));
}
