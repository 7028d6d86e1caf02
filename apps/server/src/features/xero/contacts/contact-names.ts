import type { XeroContact } from '../../../services/xero-gateway.ts';

/** Leaves room for a suffix within Xero's 255 characters. */
const MAX_NAME_LENGTH = 245;

/** Xero refuses angle brackets and repeated spaces in a name. */
function toContactName(name: string): string {
  return (
    name
      .replace(/[<>\s]+/g, ' ')
      .slice(0, MAX_NAME_LENGTH)
      .trim() || 'Unnamed'
  );
}

/** Xero compares names without regard to case. */
export function foldContactName(name: string): string {
  return toContactName(name).toLowerCase();
}

export function listActiveNames(contacts: XeroContact[]): Set<string> {
  return new Set(contacts.filter(({ isArchived }) => !isArchived).map(({ name }) => name.toLowerCase()));
}

/** Returns `name`, with a suffix such as "(2)" if `takenNames` has it, and adds the result to `takenNames`. */
export function reserveContactName(name: string, takenNames: Set<string>): string {
  let uniqueName = toContactName(name);
  for (let suffix = 2; takenNames.has(uniqueName.toLowerCase()); suffix += 1) {
    uniqueName = `${toContactName(name)} (${suffix})`;
  }
  takenNames.add(uniqueName.toLowerCase());
  return uniqueName;
}
