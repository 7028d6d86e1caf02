import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fillFields, pressByLabel, pressByText, renderDemoApp, type TestDevice } from '../../../test/render-app.tsx';

jest.mock('@expo/ui/community/bottom-sheet', () => jest.requireActual<object>('../../../test/mock-bottom-sheet.tsx'));

let device: TestDevice;

beforeEach(async () => {
  device = await renderDemoApp();
  await pressByLabel('Create');
  await pressByText('Job', 'Mia Chen');
  await fillFields({ Title: 'Burst pipe' });
  await pressByText('Save job', 'Until 11:00 am', 'Complete');
});

test('billing without a price asks for one', async () => {
  await pressByText('Paid in cash');

  expect(await screen.findByText('Enter the price.')).toBeOnTheScreen();
});

test('a saved item is billed at its quantity', async () => {
  await pressByText('Labour, per hour');
  await pressByLabel('One more Labour, per hour');

  await pressByText('Paid in cash');

  await waitFor(() =>
    expect(device.services.feedback.showToast).toHaveBeenCalledWith('$264.00 cash recorded', 'success'),
  );
});

test('a request to close discards an invalid price, after a confirmation', async () => {
  await fillFields({ Price: '1.2.3' });

  for (const modal of screen.container.queryAll(({ type }) => type === 'Modal')) await fireEvent(modal, 'requestClose');

  await waitFor(() => expect(screen.queryByText('Job done')).toBeNull());
  expect(device.services.feedback.confirm).toHaveBeenCalledTimes(1);
});

test.each(['Later', 'Undo, not done yet'])('%s discards an invalid price, after a confirmation', async (label) => {
  await fillFields({ Price: '1.2.3' });

  await pressByText(label);

  await waitFor(() => expect(screen.queryByText('Job done')).toBeNull());
  expect(device.services.feedback.confirm).toHaveBeenCalledTimes(1);
});

test('Later saves the price to the job', async () => {
  await fillFields({ Price: '180' });

  await pressByText('Later');

  expect(await screen.findByText('1 × $180.00')).toBeOnTheScreen();
});
