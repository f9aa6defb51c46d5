import { useController } from 'react-hook-form';
import Field from './Field';

/** Binds the component `input`, which takes `{value, onChange, label, hasError}`, to the form field `name`. */
export default function FormField({ form, name, input: Input, label, isLabelHidden, hint, hintColor, ...inputProps }) {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <Field
      label={isLabelHidden ? null : label}
      hint={hint}
      hintColor={hintColor}
      errorMessage={fieldState.error?.message}
    >
      <Input
        value={field.value}
        onChange={field.onChange}
        label={label}
        hasError={fieldState.invalid}
        {...inputProps}
      />
    </Field>
  );
}
