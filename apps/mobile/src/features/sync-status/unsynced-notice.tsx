import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { hasUnsyncedChanges } from '../../database/prior-rows.ts';
import { useLiveQuery } from '../../sync/use-live-query.ts';
import { Notice } from '../../ui/notice.tsx';
import { useConnectionProblem } from './offline-banner.tsx';

/** Says that a record's changes are only on this phone. While sync works, that lasts too briefly to mention. */
export function UnsyncedNotice({ recordId }: { recordId: string }): ReactElement | null {
  const problem = useConnectionProblem();
  const query = useLiveQuery(hasUnsyncedChanges, { id: recordId });
  if (problem === null || query.status !== 'success' || !query.data) return null;
  return <Notice tone="warning" icon={CloudOff} title={problem} detail="Waiting to sync" />;
}
