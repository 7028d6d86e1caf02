import { alert as showMultilineToast, toast as showOneLineToast } from 'burnt';
import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import { Alert } from 'react-native';
import type { Feedback } from '../services/services.ts';

// An iOS toast is one line of about this many characters.
const MAX_TOAST_LENGTH = 30;
const TOAST_DURATION_SECONDS = 3;

const toastPresets = { progress: 'none', success: 'done', error: 'error' } as const;

export const nativeFeedback: Feedback = {
  showToast(message, kind) {
    const isLong = message.length > MAX_TOAST_LENGTH;
    // An Android toast always lasts 2 seconds, which is too short to read an instruction.
    if (kind === 'error' && isLong) {
      const [title = message, ...otherSentences] = message.split(/(?<=\.) /);
      return Alert.alert(title, otherSentences.join(' '));
    }
    // Android shows the title only.
    const options = { title: message, preset: toastPresets[kind], duration: TOAST_DURATION_SECONDS };
    void (isLong ? showMultilineToast(options) : showOneLineToast(options));
  },

  confirm: ({ title, message, confirmLabel, cancelLabel, isDestructive }) =>
    new Promise((resolve) => {
      Alert.alert(
        title,
        message,
        [
          { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
          { text: confirmLabel, style: isDestructive ? 'destructive' : 'default', onPress: () => resolve(true) },
        ],
        { cancelable: true, onDismiss: () => resolve(false) },
      );
    }),

  playSelectionHaptic() {
    void selectionAsync();
  },

  playSuccessHaptic() {
    void notificationAsync(NotificationFeedbackType.Success);
  },
};
