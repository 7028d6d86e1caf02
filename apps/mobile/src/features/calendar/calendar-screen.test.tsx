import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
// Installs the gesture and animation mocks, which must precede the gesture library's first import.
import 'expo-router/testing-library';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import {
  createTestDevice,
  pressByText,
  pressByLabel,
  renderDemoApp,
  type TestDevice,
} from '../../../test/render-app.tsx';

/** The grid grows with the text, and React Native's Jest preset has a font scale of 2. */
const HOUR_HEIGHT = 128;

let device: TestDevice;
let isDatabaseFailing: boolean;

beforeEach(async () => {
  isDatabaseFailing = false;
  device = createTestDevice();
  const { openDatabase } = device.services;
  device.services.openDatabase = async (name) => {
    const connection = await openDatabase(name);
    return {
      ...connection,
      query: (sql, parameters) =>
        isDatabaseFailing ? Promise.reject(new Error('Simulated read failure')) : connection.query(sql, parameters),
    };
  };
  await renderDemoApp(device);
  await pressByText('Calendar');
  await screen.findByLabelText(/^Backflow test, .*1:45 pm – 2:45 pm/);
});

/** Long-presses the visit of `title`, drags it down by `distance`, and finishes with the gesture's `lastStep`, if any. */
async function dragDown(title: string, distance: number, lastStep?: 'end' | 'cancel') {
  const gesture = createGestureController(`drag ${title}`);
  await act(() => {
    gesture.begin();
    gesture.activate({ absoluteX: 200, absoluteY: 400, y: 10 });
    gesture.update({ absoluteX: 200, absoluteY: 400 + distance });
    if (lastStep) gesture[lastStep]();
  });
}

test("the current time is marked in the business's time zone, not the phone's", () => {
  expect(screen.getByLabelText('Now, 9 am')).toBeOnTheScreen();
});

test('pressing a visit opens its job', async () => {
  await fireEvent.press(screen.getByLabelText(/^Backflow test, /));

  expect(await screen.findByText('Key safe beside the bin room.')).toBeOnTheScreen();
});

test('the next day shows its own visits', async () => {
  await pressByLabel('Next day');

  expect(await screen.findByLabelText(/^Grease trap service, .*Wed 13 Jan/)).toBeOnTheScreen();
});

test('a free day says how to add a job', async () => {
  await pressByLabel('Sunday 17 January, 0 visits');

  expect(await screen.findByText('Tap a time to add a job.')).toBeOnTheScreen();
});

test('Today returns from another day', async () => {
  await pressByLabel('Next day');

  await pressByLabel('Go to today');

  expect(await screen.findByText('Tue 12 Jan')).toBeOnTheScreen();
});

test('a date of the week view opens that day', async () => {
  await pressByText('Week');

  await pressByLabel('Wednesday 13 January, 3 visits');

  expect(await screen.findByText('Wed 13 Jan')).toBeOnTheScreen();
});

test('dragging a visit down the week moves it to a later day at the same time', async () => {
  await pressByText('Week');

  await dragDown('Roof gutter leak', 1000, 'end');

  expect(await screen.findByLabelText(/^Roof gutter leak, .*Sun 17 Jan, 8:00 am – 12:00 pm/)).toBeOnTheScreen();
});

test('a date of the month view lists its visits', async () => {
  await pressByText('Month');

  await pressByLabel('Wednesday 27 January, 1 visit');

  expect(await screen.findByText(/ · Grease trap service$/)).toBeOnTheScreen();
});

test('Try again loads a week that failed to load', async () => {
  await pressByText('Week');
  isDatabaseFailing = true;
  await pressByLabel('Next week');
  await screen.findByText("This didn't load");
  isDatabaseFailing = false;

  await pressByText('Try again');

  expect(await screen.findByLabelText(/^Grease trap service, .*Wed 20 Jan/)).toBeOnTheScreen();
});

test('dropping a visit moves it', async () => {
  await dragDown('Backflow test', HOUR_HEIGHT / 2, 'end');

  expect(await screen.findByLabelText(/^Backflow test, .*2:15 pm – 3:15 pm/)).toBeOnTheScreen();
});

test('a cancelled drag leaves the visit where it was', async () => {
  await dragDown('Backflow test', HOUR_HEIGHT, 'cancel');

  // Edits are saved in order, so once this move shows, one from the cancelled drag would show too.
  await dragDown('Leaking tap', HOUR_HEIGHT, 'end');
  await screen.findByLabelText(/^Leaking tap, .*4:30 pm/);

  expect(screen.getByLabelText(/^Backflow test, .*1:45 pm – 2:45 pm/)).toBeOnTheScreen();
});

test('picking up a visit plays a haptic', async () => {
  await dragDown('Backflow test', 0);

  await waitFor(() => expect(device.services.feedback.playSelectionHaptic).toHaveBeenCalledTimes(1));
});

test('a screen reader can move a visit without dragging', async () => {
  await fireEvent(screen.getByLabelText(/^Backflow test, /), 'accessibilityAction', {
    nativeEvent: { actionName: 'move' },
  });

  expect(await screen.findByText('Move visit')).toBeOnTheScreen();
});

test('a done visit has no Move button', () => {
  const labels = screen.getAllByLabelText(/^Move (?!day)/).map(({ props }) => String(props.accessibilityLabel));

  expect(labels).toEqual(['Move Hot water replacement', 'Move Backflow test', 'Move Leaking tap']);
});

test('Move day says how much the chosen day already has', async () => {
  await pressByText('Move day');

  expect(await screen.findByText('Wed 13 Jan already has 3 visits')).toBeOnTheScreen();
});

test('Move day counts only the unfinished visits', async () => {
  await pressByText('Move day');

  expect(await screen.findByText('Move 3 visits')).toBeOnTheScreen();
});
