import { formatPhone, joinDetails, type CsvPreview, type CsvProblem, type ImportedClient } from '@trade-service/domain';
import type { BadgeProps } from '../../ui/badge.tsx';
import { formatCount } from '../../ui/format-count.ts';

interface RowDescription {
  title: string;
  subtitle: string;
  badge?: BadgeProps;
}

export interface PreviewSection {
  label: string;
  /** A row is described only when it is shown, because formatting 20,000 phone numbers takes seconds on a phone. */
  rows: { key: string; getDescription: () => RowDescription }[];
}

/** Returns the sections that have rows. */
export function listPreviewSections({
  newClients,
  similarClients,
  duplicates,
  problems,
}: CsvPreview): PreviewSection[] {
  const gettersByName = {
    New: newClients.map((client) => () => describeClient(client)),
    Duplicates: [
      ...similarClients.map((similarClient) => () => describeSimilarClient(similarClient)),
      ...duplicates.map((duplicate) => () => describeDuplicate(duplicate)),
    ],
    Problems: problems.map((problem) => () => describeProblem(problem)),
  };
  return Object.entries(gettersByName)
    .filter(([, getters]) => getters.length > 0)
    .map(([name, getters]) => ({
      label: `${name} ${getters.length.toLocaleString('en-AU')}`,
      rows: getters.map((getDescription, index) => ({ key: `${name} ${index}`, getDescription })),
    }));
}

function describeClient({ name, phone, email, addresses }: ImportedClient): RowDescription {
  const lines = [
    joinDetails(phone && formatPhone(phone), email),
    joinDetails(addresses[0], addresses.length > 1 && formatCount(addresses.length - 1, 'other site')),
  ];
  return { title: name, subtitle: lines.filter(Boolean).join('\n') };
}

function describeSimilarClient({ client, existingName, reason }: CsvPreview['similarClients'][number]): RowDescription {
  return {
    title: client.name,
    subtitle: `Same ${reason} as ${existingName}`,
    badge: { label: 'Possible', tone: 'warning' },
  };
}

function describeDuplicate({ rowNumber, name, mergedRowNumber }: CsvPreview['duplicates'][number]): RowDescription {
  const outcome = mergedRowNumber === null ? 'Already a client' : `Merged with row ${mergedRowNumber}`;
  return { title: name, subtitle: joinDetails(`Row ${rowNumber}`, outcome) };
}

function describeProblem({ rowNumber, message, isSkipped }: CsvProblem): RowDescription {
  return {
    title: `Row ${rowNumber}`,
    subtitle: message,
    badge: isSkipped ? { label: 'Skipped', tone: 'danger' } : { label: 'Kept in notes', tone: 'warning' },
  };
}
