import { screen } from '@testing-library/react-native';
import { createTestDevice, fill, press, renderApp } from '../../../test/render-app.tsx';

beforeEach(async () => {
  await renderApp(createTestDevice());
  await press('Continue with Google');
  await fill({ 'Business name': 'Sunny Sparks', ABN: '51 824 753 556' });
  await press('Continue');
});

test("setup preselects the phone's time zone", async () => {
  expect(await screen.findByLabelText('Time zone: Perth')).toBeOnTheScreen();
});

test('an invalid phone number is explained beside its field, and stays typed', async () => {
  await fill({ Phone: '9555 1234' });

  await press('Start 7-day free trial');

  expect(await screen.findByText('Enter a mobile number, or a landline with its area code.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Phone')).toHaveDisplayValue('9555 1234');
});

test('saving leads to Today', async () => {
  await fill({ Phone: '0491 570 006' });

  await press('Start 7-day free trial');

  expect(await screen.findByText('No visits today')).toBeOnTheScreen();
});
