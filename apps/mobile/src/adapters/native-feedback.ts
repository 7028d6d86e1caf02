import { toast } from 'burnt';
import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import { Alert } from 'react-native';
import type { Feedback } from '../services/services.ts';

export const nativeFeedback: Feedback = {
  showToast(message, kind) {
    // Android shows the title only.
    void toast({ title: message, preset: kind === 'success' ? 'done' : 'error', duration: kind === 'success' ? 2 : 5 });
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
