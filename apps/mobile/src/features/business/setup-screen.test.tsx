import { screen, waitFor } from '@testing-library/react-native';
import { createTestDevice, fillFields, pressByLabel, pressByText, renderApp } from '../../../test/render-app.tsx';

beforeEach(async () => {
  await renderApp(createTestDevice());
  await pressByText('Continue with Google');
  await fillFields({ 'Business name': 'Sunny Sparks', ABN: '51 824 753 556' });
  await pressByText('Continue');
});

test("setup preselects the phone's time zone", async () => {
  expect(await screen.findByLabelText('Time zone: Perth')).toBeOnTheScreen();
});

test('the time zone sheet lists the other zones', async () => {
  await pressByLabel('Time zone: Perth');

  expect(await screen.findByText('Broken Hill')).toBeOnTheScreen();
});

test('an invalid phone number is explained beside its field, and stays typed', async () => {
  await fillFields({ Phone: '9555 1234' });

  await pressByText('Start 7-day free trial');

  expect(await screen.findByText('Enter a mobile number, or a landline with its area code.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Phone')).toHaveDisplayValue('9555 1234');
});

test('saving leads to Today', async () => {
  await fillFields({ Phone: '0491 570 006' });

  await pressByText('Start 7-day free trial');

  expect(await screen.findByText('No visits today')).toBeOnTheScreen();
});

test('Undo shows Getting started again after it was hidden', async () => {
  await fillFields({ Phone: '0491 570 006' });
  await pressByText('Start 7-day free trial');
  await pressByLabel('Hide Getting started');
  await waitFor(() => expect(screen.queryByText('4 steps to go')).toBeNull());

  await pressByText('Undo');

  expect(await screen.findByText('4 steps to go')).toBeOnTheScreen();
});
