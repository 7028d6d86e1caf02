import { act, screen } from '@testing-library/react-native';
import { pullPageSchema } from '@trade-service/domain';
import { createTestDevice, renderDemoApp } from '../../../test/render-app.tsx';
import { createApiClient } from '../../sync/api-client.ts';
import { readStoredSession } from '../auth/stored-session.ts';

test('tapping a push opens its record', async () => {
  const { services } = await renderDemoApp(createTestDevice());
  const session = await readStoredSession(services.secureStorage);
  const api = createApiClient({ ...services, token: session?.token ?? null });
  const { rowsByTable } = await api.post('/api/sync/pull', { cursor: null, pendingMutationIds: [] }, pullPageSchema);
  const notification = rowsByTable.notifications?.find(({ kind }) => kind === 'quote_declined');

  await act(() => jest.mocked(services.push.subscribeToTaps).mock.lastCall?.[0](notification));

  expect(await screen.findByText('Quote Q-0030')).toBeOnTheScreen();
});
