import type { ReactElement } from 'react';
import { BackHeader } from '../../ui/layout/headers.tsx';
import { Screen, ScrollBody } from '../../ui/layout/screen.tsx';
import { QueryView } from '../../ui/states/query-view.tsx';
import { TradePicker } from './trade-picker.tsx';
import { useWebsite } from './use-website.ts';
import { WebsiteEditor } from './website-editor.tsx';

export function WebsiteScreen(): ReactElement {
  const query = useWebsite();
  if (query.status === 'success' && query.data) return <WebsiteEditor website={query.data} />;
  return (
    <Screen header={<BackHeader title="Website" />}>
      <ScrollBody>
        <QueryView query={query}>{() => <TradePicker />}</QueryView>
      </ScrollBody>
    </Screen>
  );
}
