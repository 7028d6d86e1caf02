import { act, screen, waitFor } from '@testing-library/react-native';
import { pullPageSchema } from '@trade-service/domain';
import { typeNewClientName } from '../../../test/demo-steps.ts';
import { pressByLabel, renderDemoApp, type TestDevice } from '../../../test/render-app.tsx';
import { createApiClient } from '../../sync/api-client.ts';
import { readStoredSession } from '../auth/stored-session.ts';

jest.mock('@expo/ui/community/bottom-sheet', () => jest.requireActual<object>('../../../test/mock-bottom-sheet.tsx'));

async function tapDeclinedQuotePush({ services }: TestDevice): Promise<void> {
  const session = await readStoredSession(services.secureStorage);
  const api = createApiClient({ ...services, token: session?.token ?? null });
  const { rowsByTable } = await api.post('/api/sync/pull', { cursor: null, pendingMutationIds: [] }, pullPageSchema);
  const notification = rowsByTable.notifications?.find(({ kind }) => kind === 'quote_declined');
  await act(() => jest.mocked(services.push.subscribeToTaps).mock.lastCall?.[0](notification));
}

test('tapping a push opens its record', async () => {
  const device = await renderDemoApp();

  await tapDeclinedQuotePush(device);

  expect(await screen.findByText('Quote Q-0030')).toBeOnTheScreen();
});

test('tapping a push closes an open sheet without asking', async () => {
  const device = await renderDemoApp();
  await pressByLabel('Create');
  const sheetText = await screen.findByText('Book in some work');

  await tapDeclinedQuotePush(device);

  await screen.findByText('Quote Q-0030');
  expect(sheetText).not.toBeOnTheScreen();
  expect(device.services.feedback.confirm).not.toHaveBeenCalled();
});

test('tapping a push closes every modal after one confirmation', async () => {
  const device = await renderDemoApp();
  await typeNewClientName('Ada');

  await tapDeclinedQuotePush(device);

  await screen.findByText('Quote Q-0030');
  expect(screen.queryByText('New client', { includeHiddenElements: true })).toBeNull();
  expect(device.services.feedback.confirm).toHaveBeenCalledTimes(1);
});

test('tapping a push keeps typed text if the user keeps editing', async () => {
  const device = await renderDemoApp();
  const confirm = jest.mocked(device.services.feedback.confirm).mockResolvedValue(false);
  await typeNewClientName('Ada');

  await tapDeclinedQuotePush(device);

  await waitFor(() => expect(confirm).toHaveBeenCalled());
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ada');
});
