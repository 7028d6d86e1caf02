import { beforeEach, expect, test, vi } from 'vitest';
import { nativeFeedback } from './native-feedback.ts';

const { burnt, showDialog } = vi.hoisted(() => ({ burnt: { toast: vi.fn(), alert: vi.fn() }, showDialog: vi.fn() }));
vi.mock('burnt', () => burnt);
vi.mock('expo-haptics', () => ({}));
vi.mock('react-native', () => ({ Alert: { alert: showDialog } }));

beforeEach(() => void vi.clearAllMocks());

test('a short message is a one-line toast', () => {
  nativeFeedback.showToast('Expense saved', 'success');

  expect(burnt.toast).toHaveBeenCalledExactlyOnceWith({ title: 'Expense saved', preset: 'done', duration: 3 });
});

test("a long success message uses burnt's multi-line alert", () => {
  const title = 'Sent a reminder to accounts@baystrata.example';

  nativeFeedback.showToast(title, 'success');

  expect(burnt.alert).toHaveBeenCalledExactlyOnceWith({ title, preset: 'done', duration: 3 });
});

test('a long error is a dialog titled by its first sentence', () => {
  nativeFeedback.showToast('This invoice has payments. Issue an adjustment note instead.', 'error');

  expect(showDialog).toHaveBeenCalledExactlyOnceWith('This invoice has payments.', 'Issue an adjustment note instead.');
});
