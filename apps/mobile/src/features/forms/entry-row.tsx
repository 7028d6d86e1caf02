import { joinDetails, type FormEntry, type FormEntryKey } from '@trade-service/domain';
import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactElement } from 'react';
import { useBusiness, useToday } from '../../sync/account-context.ts';
import { IconTile } from '../../ui/icon-tile.tsx';
import { Row } from '../../ui/lists/row.tsx';
import { fieldTypes } from './field-types.ts';
import { describeProgress, describeVisit, hasAnswers, listReadings } from './form-wording.ts';

export function openEntry({ jobFormId, visitId }: FormEntryKey): void {
  router.push({ pathname: `/forms/${jobFormId}`, params: visitId === null ? {} : { visitId } });
}

/** An entry and its progress, titled by its form's name or, among one form's entries, by its visit. */
export function EntryRow({ entry, titleKind }: { entry: FormEntry; titleKind: 'form' | 'visit' }): ReactElement {
  const today = useToday();
  const { timezone } = useBusiness();
  const visitDay = describeVisit(entry, today, timezone);
  const progress = describeProgress(entry, today, timezone);
  const visitSummary = entry.completedAt === null ? progress : ['Completed', ...listReadings(entry)].join('\n');
  return (
    <Row
      leading={<EntryTile entry={entry} />}
      title={titleKind === 'form' ? entry.name : (visitDay ?? entry.name)}
      subtitle={titleKind === 'form' ? joinDetails(visitDay, progress) : visitSummary}
      lineCount={titleKind === 'form' ? 2 : 8}
      onPress={() => openEntry(entry)}
    />
  );
}

function EntryTile({ entry }: { entry: FormEntry }): ReactElement {
  if (entry.completedAt !== null) return <IconTile icon={CircleCheck} tone="success" />;
  const needsSignature = entry.fields.some(({ type, isRequired }) => type === 'signature' && isRequired);
  return (
    <IconTile
      icon={needsSignature ? fieldTypes.signature.icon : ClipboardList}
      tone={hasAnswers(entry) ? 'warning' : 'neutral'}
    />
  );
}
