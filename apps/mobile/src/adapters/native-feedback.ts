import { toast } from 'burnt';
import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import { Alert } from 'react-native';
import type { Feedback } from '../services/services.ts';

// An iOS toast is one line of about this many characters, and an Android one lasts 2 seconds. A longer error needs a dialog.
const MAX_TOAST_LENGTH = 30;

const toastPresets = { progress: 'none', success: 'done', error: 'error' } as const;

export const nativeFeedback: Feedback = {
  showToast(message, kind) {
    if (kind === 'error' && message.length > MAX_TOAST_LENGTH) {
      const [title = message, ...otherSentences] = message.split(/(?<=\.) /);
      return Alert.alert(title, otherSentences.join(' '));
    }
    // Android shows the title only.
    void toast({ title: message, preset: toastPresets[kind] });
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
