import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { ContactsAccess } from '../../services/contacts.ts';
import { useServices } from '../../services/services-context.ts';
import { useAccount, useBusiness } from '../../sync/account-context.ts';
import type { QueryState } from '../../ui/states/query-view.tsx';
import { listContactCandidates, type ContactCandidate } from './contact-candidates.ts';

export interface AddressBook {
  access: ContactsAccess;
  /** Empty without access. */
  candidates: ContactCandidate[];
}

/** Reads the address book, and reads it again on `reloadContacts` and on returning from Settings. */
export function useContactCandidates(): { query: QueryState<AddressBook>; reloadContacts: () => void } {
  const { contacts } = useServices();
  const { database } = useAccount();
  const businessId = useBusiness().id;
  const [query, setQuery] = useState<QueryState<AddressBook>>({ status: 'loading' });
  const [loadCount, setLoadCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    const requestReload = (): void => setLoadCount(loadCount + 1);

    async function readAddressBook(): Promise<QueryState<AddressBook>> {
      try {
        const access = await contacts.getAccess();
        const phoneContacts = canReadContacts(access) ? await contacts.listContacts() : [];
        const candidates = await listContactCandidates(database.reader, businessId, phoneContacts);
        return { status: 'success', data: { access, candidates } };
      } catch (error) {
        console.error('Reading the address book failed', error);
        return { status: 'error', retry: requestReload };
      }
    }

    void readAddressBook().then((result) => isCurrent && setQuery(result));
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && requestReload());
    return () => {
      isCurrent = false;
      subscription.remove();
    };
  }, [contacts, database, businessId, loadCount]);

  function reloadContacts(): void {
    // A list that is showing stays mounted, which keeps its selection.
    if (query.status !== 'success' || !canReadContacts(query.data.access)) setQuery({ status: 'loading' });
    setLoadCount((count) => count + 1);
  }
  return { query, reloadContacts };
}

export function canReadContacts(access: ContactsAccess): boolean {
  return access === 'granted' || access === 'limited';
}
