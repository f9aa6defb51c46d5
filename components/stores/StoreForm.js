import { zodResolver } from '@hookform/resolvers/zod';
import { createStoreSchema } from '@tablemoot/schemas/stores';
import { useForm } from 'react-hook-form';
import { GAME_TYPE_OPTIONS } from '../../constants/gameTypes';
import useFormSubmission from '../../hooks/useFormSubmission';
import ChipGroup from '../form/ChipGroup';
import FormField from '../form/FormField';
import FormSection from '../form/FormSection';
import TextField from '../form/TextField';
import FormScreen from '../layout/FormScreen';
import AddressField from '../places/AddressField';
import HoursEditor from './HoursEditor';

/** `children` follow the fields. Other props go to `FormScreen`. */
export default function StoreForm({ defaultValues, mutation, onSaved, children, ...screenProps }) {
  const form = useForm({ resolver: zodResolver(createStoreSchema), defaultValues });
  const submitForm = useFormSubmission({ form, mutation, onSaved });

  return (
    <FormScreen onSubmit={submitForm} isSubmitting={mutation.isPending} {...screenProps}>
      <FormSection title="Your store">
        <FormField
          form={form}
          name="name"
          input={TextField}
          label="Store name"
          placeholder="The name above the door"
          autoCapitalize="words"
        />
        <AddressField form={form} />
        <FormField
          form={form}
          name="gameTypes"
          input={ChipGroup}
          label="Games you stock"
          options={GAME_TYPE_OPTIONS}
          isMultiple
        />
      </FormSection>
      <FormSection title="Opening hours">
        <FormField form={form} name="hours" input={HoursEditor} />
      </FormSection>
      <FormSection title="Staff only">
        <FormField
          form={form}
          name="privatePhone"
          input={TextField}
          label="Phone (optional)"
          icon="lock"
          hint="Players never see this number."
          inputMode="tel"
          autoComplete="tel"
        />
      </FormSection>
      {children}
    </FormScreen>
  );
}
