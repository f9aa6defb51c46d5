import { MAX_HANDLE_LENGTH } from '@tablemoot/schemas/profile';
import { useWatch } from 'react-hook-form';
import useHandleAvailability from '../../hooks/profile/useHandleAvailability';
import { colors } from '../../styles/tokens';
import FormField from '../form/FormField';
import TextField from '../form/TextField';
import AvatarField from './AvatarField';

function getHandleHint(isAvailable) {
  if (isAvailable === undefined) {
    return { hint: 'Friends find you by this. 3 to 20 letters, numbers or underscores.' };
  }
  return isAvailable
    ? { hint: 'That handle is free', hintColor: colors.success }
    : { hint: 'That handle is taken', hintColor: colors.danger };
}

/** The avatar, display name and handle. */
export default function IdentityFields({ form }) {
  const handle = useWatch({ control: form.control, name: 'handle' });
  const isAvailable = useHandleAvailability(handle === form.formState.defaultValues.handle ? '' : handle);

  return (
    <>
      <AvatarField form={form} />
      <FormField
        form={form}
        name="displayName"
        input={TextField}
        label="Display name"
        autoComplete="name"
        maxLength={30}
      />
      <FormField
        form={form}
        name="handle"
        input={TextField}
        label="Handle"
        icon="at"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={MAX_HANDLE_LENGTH}
        {...getHandleHint(isAvailable)}
      />
    </>
  );
}
