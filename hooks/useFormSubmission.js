import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { requestConfirmation } from '../state/dialogStore';
import { showToast } from '../state/toastStore';

const DISCARD_DIALOG = {
  title: 'Discard your changes?',
  message: 'What you entered won’t be saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

/**
 * Connects a react-hook-form `form` to a `mutation`: shows the server's field errors beside their fields, asks before
 * unsaved input is discarded, and calls `onSaved(result)` once leaving is allowed. Returns the submit handler.
 */
export default function useFormSubmission({ form, mutation, onSaved }) {
  const navigation = useNavigation();
  const handleSaved = useEffectEvent(() => onSaved?.(mutation.data));

  usePreventRemove(form.formState.isDirty && !mutation.isSuccess, async ({ data }) => {
    if (await requestConfirmation(DISCARD_DIALOG)) {
      navigation.dispatch(data.action);
    }
  });

  useEffect(() => {
    if (mutation.isSuccess) {
      handleSaved();
    }
  }, [mutation.isSuccess]);

  function showFieldErrors(error) {
    Object.entries(error.fields ?? {}).forEach(([name, message]) => form.setError(name, { message }));
  }

  // The invalid field can be scrolled out of view.
  function announceFirstError(errors) {
    showToast(Object.values(errors)[0].message ?? 'Check the highlighted fields', { tone: 'error' });
  }

  return form.handleSubmit((values) => mutation.mutate(values, { onError: showFieldErrors }), announceFirstError);
}
