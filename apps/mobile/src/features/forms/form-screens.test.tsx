import { randomUUID } from 'node:crypto';
import { act, fireEvent, screen } from '@testing-library/react-native';
// Installs the gesture and animation mocks, which must precede the gesture library's first import.
import 'expo-router/testing-library';
import { router } from 'expo-router';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import {
  createSignedInDevice,
  fillFields,
  pressByText,
  pressByLabel,
  renderApp,
  type TestDevice,
} from '../../../test/render-app.tsx';

let device: TestDevice;

// The tests share one demo business, and none reads a value that another writes.
beforeAll(async () => {
  device = await createSignedInDevice();
});
beforeEach(async () => {
  await renderApp(device);
  await screen.findByText('Needs you');
});

test.each([
  [['Hot water replacement', 'Edit', 'Forms'], 'Turning one off keeps any answers it has.'],
  [['Hot water replacement', 'Site safety check', 'Email report'], 'Site-safety-check.pdf'],
])('pressing %j shows "%s"', async (texts, expected) => {
  await pressByText(...texts);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test("a job's Add button lists the templates", async () => {
  await pressByText('Hot water replacement');

  await pressByLabel('Add form');

  expect(await screen.findByText('Condition report')).toBeOnTheScreen();
});

test('the visits of an unknown form say that it was deleted', async () => {
  await act(() => router.push(`/forms/${randomUUID()}/visits`));

  expect(await screen.findByText('This form was deleted')).toBeOnTheScreen();
});

test('a template can be previewed', async () => {
  await pressByLabel('Settings');

  await pressByText('Forms', 'Inspection report', 'Preview');

  expect(await screen.findByText('Nothing here is saved')).toBeOnTheScreen();
});

test("an open form's menu offers to remove it", async () => {
  await pressByText('Hot water replacement', 'Completion sign-off');
  await screen.findByText('Complete form');

  await pressByLabel('More');

  expect(await screen.findByText('Remove from job')).toBeOnTheScreen();
});

test('a new form appears in Settings with its default badge', async () => {
  await pressByLabel('Settings');
  await pressByText('Forms', 'New form');

  await fillFields({ Name: 'Backflow test report' });
  await fireEvent(screen.getByLabelText('Default for new jobs'), 'valueChange', true);
  await pressByText('Add field');
  await fillFields({ 'Question or label': 'Pressure (kPa)' });
  await pressByText('Number', 'Save field');
  await screen.findByText('Pressure (kPa)');
  await pressByText('Save form');

  expect(await screen.findByText('1 field')).toBeOnTheScreen();
  expect(screen.getByText('Default')).toBeOnTheScreen();
});

test('completing a form names the required fields that have no answer', async () => {
  await pressByText('Hot water replacement', 'Completion sign-off', 'No');
  await screen.findByText('1 of 7 answered');

  await pressByText('Complete form');

  expect(await screen.findByText('Still to answer: Client’s signature')).toBeOnTheScreen();
});

test('a stray touch is refused as a signature', async () => {
  await pressByText('Hot water replacement', 'Completion sign-off', 'Tap to sign');
  const gesture = createGestureController('sign');
  await act(() => {
    gesture.begin({ x: 20, y: 20 });
    gesture.activate({ x: 20, y: 20 });
    gesture.update({ x: 24, y: 22 });
    gesture.end();
  });

  await pressByText('Save signature');

  expect(await screen.findByText('Sign above the line first.')).toBeOnTheScreen();
  expect(screen.getByText('Clear')).toBeOnTheScreen();
});

test('a completed form has no inputs', async () => {
  await pressByText('Hot water replacement', 'Site safety check');

  expect(await screen.findByText('Old unit is heavy. Use the trolley on the steps.')).toBeOnTheScreen();
  expect(screen.queryAllByRole('checkbox')).toEqual([]);
});
