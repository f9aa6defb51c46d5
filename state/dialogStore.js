import { create } from 'zustand';

export const useDialogStore = create(() => ({ dialog: null }));

/**
 * Shows the confirmation dialog and resolves to whether the user confirmed.
 * @param dialog `{title, message, confirmLabel, cancelLabel?, isDestructive?}`
 */
export function requestConfirmation(dialog) {
  return new Promise((resolve) => {
    function close(isConfirmed) {
      useDialogStore.setState({ dialog: null });
      resolve(isConfirmed);
    }
    useDialogStore.setState({ dialog: { ...dialog, close } });
  });
}
