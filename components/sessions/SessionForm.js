import { zodResolver } from '@hookform/resolvers/zod';
import { MAX_DESCRIPTION_LENGTH, MAX_GAME_NAME_LENGTH } from '@tablemoot/schemas/common';
import { createSessionSchema, isApprovalRecommended, MAX_SEATS, MIN_SEATS } from '@tablemoot/schemas/sessions';
import { useController, useForm, useWatch } from 'react-hook-form';
import { GAME_TYPE_OPTIONS } from '../../constants/gameTypes';
import { EXPERIENCE_OPTIONS, PLACE_KIND_OPTIONS, VISIBILITY_OPTIONS } from '../../constants/sessionOptions';
import useFormSubmission from '../../hooks/useFormSubmission';
import ChipGroup from '../form/ChipGroup';
import FormField from '../form/FormField';
import FormSection from '../form/FormSection';
import RadioGroup from '../form/RadioGroup';
import Stepper from '../form/Stepper';
import SwitchRow from '../form/SwitchRow';
import TextField from '../form/TextField';
import TimeRangeFields from '../form/TimeRangeFields';
import FormScreen from '../layout/FormScreen';
import AddressField from '../places/AddressField';

/** Follows the server's default until the host sets it. */
function ApprovalField({ form }) {
  const { field } = useController({ control: form.control, name: 'requiresApproval' });
  const [visibility, placeKind] = useWatch({ control: form.control, name: ['visibility', 'placeKind'] });
  return (
    <SwitchRow
      label="Approve each player"
      description="Players ask to join, and you decide"
      value={field.value ?? isApprovalRecommended({ visibility, placeKind })}
      onChange={field.onChange}
    />
  );
}

export default function SessionForm({ title, submitLabel, defaultValues, mutation, onSaved }) {
  const form = useForm({ resolver: zodResolver(createSessionSchema), defaultValues });
  const submitForm = useFormSubmission({ form, mutation, onSaved });
  const placeKind = useWatch({ control: form.control, name: 'placeKind' });

  return (
    <FormScreen title={title} submitLabel={submitLabel} onSubmit={submitForm} isSubmitting={mutation.isPending}>
      <FormSection title="What">
        <FormField
          form={form}
          name="gameName"
          input={TextField}
          label="Game"
          placeholder="What are you playing?"
          maxLength={MAX_GAME_NAME_LENGTH}
        />
        <FormField
          form={form}
          name="gameType"
          input={ChipGroup}
          label="Game type"
          isLabelHidden
          options={GAME_TYPE_OPTIONS}
        />
      </FormSection>
      <FormSection title="When">
        <TimeRangeFields form={form} />
      </FormSection>
      <FormSection title="Where">
        <FormField
          form={form}
          name="placeKind"
          input={RadioGroup}
          label="Kind of place"
          isLabelHidden
          options={PLACE_KIND_OPTIONS}
        />
        {placeKind && <AddressField form={form} />}
      </FormSection>
      <FormSection title="Who">
        <FormField
          form={form}
          name="visibility"
          input={RadioGroup}
          label="Who can see the session"
          options={VISIBILITY_OPTIONS}
        />
        <FormField
          form={form}
          name="maxSeats"
          input={Stepper}
          label="Seats"
          isLabelHidden
          description="Including yours"
          min={MIN_SEATS}
          max={MAX_SEATS}
        />
        <ApprovalField form={form} />
      </FormSection>
      <FormSection title="Details">
        <FormField
          form={form}
          name="experienceLevel"
          input={ChipGroup}
          label="Experience"
          options={EXPERIENCE_OPTIONS}
        />
        <FormField
          form={form}
          name="description"
          input={TextField}
          label="Description"
          placeholder="Expansions, snacks, what to bring…"
          hint="Everyone who sees the session can read this."
          maxLength={MAX_DESCRIPTION_LENGTH}
          multiline
        />
      </FormSection>
    </FormScreen>
  );
}
