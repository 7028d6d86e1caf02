import { act, render, renderHook, screen } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';
import { AccessibilityInfo, AppState, Dimensions, Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { TextField } from './inputs/text-field.tsx';
import { useContentPadding } from './layout/use-content-padding.ts';
import { Row } from './lists/row.tsx';
import { Text } from './text.tsx';
import { useOnBackground } from './use-on-background.ts';

const isIos = Platform.OS === 'ios';

function renderAmountField(error?: string) {
  return render(<TextField label="Amount" kind="money" value="" error={error} onChangeText={jest.fn()} />);
}

beforeEach(() => jest.clearAllMocks());

test("a field's error is announced on iOS, which has no live regions", async () => {
  await renderAmountField('Enter an amount.');

  const announcements = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mock.calls;
  expect(announcements).toEqual(isIos ? [['Enter an amount.', { queue: true }]] : []);
});

test("a field's error is its accessibility hint", async () => {
  await renderAmountField('Enter an amount.');

  expect(screen.getByLabelText('Amount')).toHaveProp('accessibilityHint', 'Enter an amount.');
});

test('the selection colour is translucent on Android, which paints it as given', async () => {
  await renderAmountField();

  expect(screen.getByLabelText('Amount')).toHaveProp('selectionColor', isIos ? '#0B5A4C' : '#0B5A4C4D');
});

test.each([
  [1, 1],
  [2, 3],
])("at fontScale %i a row's title has up to %i lines", async (fontScale, expectedLineCount) => {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });

  await render(<Row title="Hot water replacement" />);

  expect(screen.getByText('Hot water replacement')).toHaveProp('numberOfLines', expectedLineCount);
});

test('a text has a no-break space in each time', async () => {
  await render(<Text>Starts at {'9:00 am'}</Text>);

  expect(screen.getByText(/^Starts/).children).toEqual(['Starts at ', '9:00\u00a0am']);
});

test("content with no footer ends 48 pt above Android's three-button navigation bar", async () => {
  const wrapper = ({ children }: PropsWithChildren) => (
    <SafeAreaInsetsContext value={{ top: 24, right: 0, bottom: 48, left: 0 }}>{children}</SafeAreaInsetsContext>
  );

  const { result } = await renderHook(useContentPadding, { wrapper });

  expect(result.current).toEqual({ paddingBottom: 96 });
});

test.each([
  ['background', 1],
  ['inactive', 1],
  ['active', 0],
] as const)('the app state %s calls the listener of useOnBackground %i times', async (appState, expectedCount) => {
  const listener = jest.fn();
  await renderHook(() => useOnBackground(listener));

  await act(() => jest.mocked(AppState.addEventListener).mock.lastCall?.[1](appState));

  expect(listener).toHaveBeenCalledTimes(expectedCount);
});
