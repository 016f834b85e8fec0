import { Alert } from 'react-native';

export interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  /** Defaults to true. */
  isDestructive?: boolean;
}

export interface Dialogs {
  /** Resolves to true if the user confirms. */
  confirm(question: Question & { cancelLabel: string }): Promise<boolean>;
}

export const dialogs: Dialogs = {
  confirm: ({ title, message, confirmLabel, cancelLabel, isDestructive = true }) =>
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
};
