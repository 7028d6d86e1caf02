import { getChangedFields, type Business, type BusinessFields } from '@trade-service/domain';
import { useState } from 'react';
import { useAccount, useBusiness } from '../../sync/account-context.ts';

interface BusinessSettings {
  /** The business when the form opened. */
  original: Business;
  /** Saves only what differs from `original`, so that a counter which moved meanwhile is not set back. */
  saveSettings: (fields: Partial<BusinessFields>) => Promise<void>;
}

export function useBusinessSettings(): BusinessSettings {
  const { mutate } = useAccount();
  const [original] = useState(useBusiness());
  return {
    original,
    saveSettings: (fields) => mutate('updateBusiness', { changes: getChangedFields(original, fields) }),
  };
}
