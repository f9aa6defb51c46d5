import { MAX_HANDLE_LENGTH } from '@tablemoot/schemas/profile';
import { useEffect, useRef } from 'react';
import { useWatch } from 'react-hook-form';

function deriveHandle(displayName) {
  // NFD splits an accent from its letter, so that only the accent is removed.
  const asciiName = displayName
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z0-9_ ]/g, '');
  return asciiName.trim().replace(/ +/g, '_').slice(0, MAX_HANDLE_LENGTH);
}

/** Derives the form's `handle` from its `displayName` until the user edits the handle. */
export default function useHandleSuggestion(form) {
  const displayName = useWatch({ control: form.control, name: 'displayName' });
  const suggestionRef = useRef('');

  useEffect(() => {
    if (form.getValues('handle') === suggestionRef.current) {
      suggestionRef.current = deriveHandle(displayName);
      form.setValue('handle', suggestionRef.current, { shouldValidate: form.getFieldState('handle').invalid });
    }
  }, [form, displayName]);
}
