import { Alert } from 'react-native';

import type { DialogService } from '../types';

export const dialogs: DialogService = {
  confirm({ title, message, confirmLabel, cancelLabel, isDestructive }) {
    return new Promise((resolve) => {
      Alert.alert(
        title,
        message,
        [
          { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
          {
            text: confirmLabel,
            style: isDestructive ? 'destructive' : 'default',
            onPress: () => resolve(true),
          },
        ],
        // On Android, Back and a tap outside dismiss the dialog without pressing a button.
        { cancelable: true, onDismiss: () => resolve(false) },
      );
    });
  },
};
