import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openNewSeriesVisit } from '../../../test/demo-steps.ts';
import { fillFields, pressByLabel, pressByText, renderDemoApp, type TestDevice } from '../../../test/render-app.tsx';

jest.mock('@expo/ui/community/bottom-sheet', () => jest.requireActual<object>('../../../test/mock-bottom-sheet.tsx'));

let device: TestDevice;

beforeEach(async () => {
  device = await renderDemoApp();
});

test('a booking can be marked as confirmed without a message', async () => {
  await pressByText('Leaking tap', 'Send confirmation', 'Mark as confirmed');

  await waitFor(() => expect(screen.getAllByText('Confirmed')).toHaveLength(2));
});

test('completing a visit offers to bill it', async () => {
  await pressByText('Leaking tap', 'Complete');

  expect(await screen.findByText('Done. $176.00 to bill')).toBeOnTheScreen();
});

test("an extra charge is billed with a completed job's price", async () => {
  await pressByText('Leaking tap', 'Complete', 'Add extras');
  await fillFields({ 'Other charges ex GST': '40' });

  await pressByText('Paid in cash');

  await waitFor(() =>
    expect(device.services.feedback.showToast).toHaveBeenCalledWith('$220.00 cash recorded', 'success'),
  );
});

test("a series' completed visit returns to its bill after Add extras", async () => {
  await openNewSeriesVisit();
  await pressByText('Complete');
  await screen.findByText('Done. $176.00 to bill');
  await pressByText('Add extras', 'Labour, per hour');
  await screen.findByLabelText('Extras $132.00');

  await pressByLabel('Done');

  expect(await screen.findByText('Done. $308.00 to bill')).toBeOnTheScreen();
});

test('On My Way goes without a link when location updates cannot start', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
  jest.mocked(device.services.location.startUpdates).mockRejectedValueOnce(new Error('Location services are off'));

  await pressByText('On My Way', 'Text message');

  await waitFor(() =>
    expect(device.services.feedback.showToast).toHaveBeenCalledWith('Sent without a map link', 'success'),
  );
});

test('telling the clients of a moved day while offline fails with one short message', async () => {
  await act(() => device.setOnline(false));

  await pressByText('Calendar', 'Move day', 'Move to Wed 13 Jan', 'Tell clients', 'Send 3 messages');

  await waitFor(() =>
    expect(device.services.feedback.showToast).toHaveBeenCalledWith(
      "Not sent. You're offline. Try again when you have reception.",
      'error',
    ),
  );
});

test('a visit can be added to a job', async () => {
  await pressByText('Hot water replacement');
  await pressByLabel('Add visit');

  await pressByText('Add visit');

  await waitFor(() => expect(screen.getAllByText('Tue 12 Jan, 10:00 am')).toHaveLength(2));
});

test("typing a new job's title hides the recent jobs, which would replace it", async () => {
  await pressByLabel('Create');
  await pressByText('Job', 'Mia Chen');
  await screen.findByText('Or copy a recent job');

  await fillFields({ Title: 'P' });

  expect(screen.queryByText('Or copy a recent job')).toBeNull();
});

test('Complete job finishes a multi-day job early and offers to bill it', async () => {
  await pressByLabel('Create');
  await pressByText('Job', 'Mia Chen');
  await fireEvent.press(await screen.findByRole('radio', { name: 'Grease trap service' }));
  await screen.findByDisplayValue('Grease trap service');
  await pressByText('Multi-day', '2 weeks', 'Save job');
  await screen.findByText('10 days, 12 Jan – 25 Jan');
  await pressByLabel('More');

  await pressByText('Complete job');

  expect(await screen.findByText('Done. $154.00 to bill')).toBeOnTheScreen();
});
