import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { RecordView } from '../../ui/states/query-view.tsx';
import { DomainForm } from './domain-form.tsx';
import { DomainSetup } from './domain-setup.tsx';
import { useWebsite } from './use-website.ts';

export function DomainScreen(): ReactElement {
  const query = useWebsite();
  if (query.status === 'success' && query.data === null) return <Redirect href="/settings/website" />;
  return (
    <RecordView query={query} noun="website">
      {(website) =>
        website.customDomain === null ? <DomainForm /> : <DomainSetup website={website} domain={website.customDomain} />
      }
    </RecordView>
  );
}
