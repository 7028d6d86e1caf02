import type { ReactElement } from 'react';
import { RecordView } from '../../ui/states/query-view.tsx';
import { DomainForm } from './domain-form.tsx';
import { DomainSetup } from './domain-setup.tsx';
import { useWebsite } from './use-website.ts';

export function DomainScreen(): ReactElement {
  return (
    <RecordView query={useWebsite()} noun="website">
      {(website) =>
        website.customDomain === null ? <DomainForm /> : <DomainSetup website={website} domain={website.customDomain} />
      }
    </RecordView>
  );
}
