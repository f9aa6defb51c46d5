import { zodResolver } from '@hookform/resolvers/zod';
import { MAX_DESCRIPTION_LENGTH } from '@tablemoot/schemas/common';
import { createEventSchema } from '@tablemoot/schemas/events';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import useFormSubmission from '../../hooks/useFormSubmission';
import ChipGroup from '../form/ChipGroup';
import FormField from '../form/FormField';
import FormSection from '../form/FormSection';
import TextField from '../form/TextField';
import TimeRangeFields from '../form/TimeRangeFields';
import GameField from '../games/GameField';
import FormScreen from '../layout/FormScreen';
import AddressField from '../places/AddressField';
import EntryCapField from './EntryCapField';
import { EVENT_KIND_LABELS } from './eventLabels';
import OrganiserField from './OrganiserField';

const KIND_OPTIONS = [
  { value: 'event', label: EVENT_KIND_LABELS.event, icon: 'calendar-star' },
  { value: 'competition', label: EVENT_KIND_LABELS.competition, icon: 'trophy' },
];

// The game is optional, and the API expects null where the text field holds a blank string.
const formSchema = createEventSchema.extend({
  gameName: z.preprocess((text) => text.trim() || null, createEventSchema.shape.gameName),
});

export function getEventFormValues(event) {
  return { ...event, gameName: event.gameName ?? '' };
}

/** With `organisers`, the form asks whom to post as. Other props go to `FormScreen`. */
export default function EventForm({ organisers, defaultValues, mutation, onSaved, ...screenProps }) {
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues });
  const submitForm = useFormSubmission({ form, mutation, onSaved });

  return (
    <FormScreen onSubmit={submitForm} isSubmitting={mutation.isPending} {...screenProps}>
      {organisers && (
        <FormSection title="Post as">
          <OrganiserField form={form} organisers={organisers} />
        </FormSection>
      )}
      <FormSection title="What">
        <FormField form={form} name="title" input={TextField} label="Title" placeholder="Friday night draft" />
        <FormField form={form} name="kind" input={ChipGroup} label="Kind" options={KIND_OPTIONS} />
        <GameField form={form} label="Game (optional)" />
      </FormSection>
      <FormSection title="When">
        <TimeRangeFields form={form} />
      </FormSection>
      <FormSection title="Where">
        <AddressField form={form} />
      </FormSection>
      <FormSection title="Details">
        <FormField
          form={form}
          name="entryCap"
          input={EntryCapField}
          label="Entry cap"
          hint="Once it’s full, players can join a waitlist."
        />
        <FormField
          form={form}
          name="description"
          input={TextField}
          label="Description"
          placeholder="Format, prizes, entry fee, what to bring…"
          maxLength={MAX_DESCRIPTION_LENGTH}
          multiline
        />
      </FormSection>
    </FormScreen>
  );
}
