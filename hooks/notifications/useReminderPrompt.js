import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect } from 'react';
import { requestConfirmation, useDialogStore } from '../../state/dialogStore';
import useNotificationPermission from './useNotificationPermission';

const STORAGE_KEY = 'tablemoot.hasShownReminderPrompt';

const REMINDER_DIALOG = {
  title: 'Want a reminder?',
  message: 'You have a game coming up. We can remind you a day and an hour before, and tell you if plans change.',
  confirmLabel: 'Turn on notifications',
};

/** Explains and requests the permission once per installation, when the user first has a game to be reminded of. */
export default function useReminderPrompt(hasReminders) {
  const { permission, requestPermission } = useNotificationPermission();
  const shouldPrompt = hasReminders && Boolean(permission?.canAskAgain) && !permission.isGranted;

  useEffect(() => {
    async function showPrompt() {
      if ((await AsyncStorage.getItem(STORAGE_KEY)) || useDialogStore.getState().dialog) {
        return;
      }
      await AsyncStorage.setItem(STORAGE_KEY, 'true');
      if (await requestConfirmation(REMINDER_DIALOG)) {
        requestPermission();
      }
    }
    if (shouldPrompt) {
      showPrompt();
    }
  }, [shouldPrompt, requestPermission]);
}
