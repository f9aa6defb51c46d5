import { zodResolver } from '@hookform/resolvers/zod';
import { MAX_DESCRIPTION_LENGTH } from '@tablemoot/schemas/common';
import { createGroupSchema, MAX_GROUP_NAME_LENGTH } from '@tablemoot/schemas/groups';
import { useController, useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { GAME_TYPE_OPTIONS } from '../../constants/gameTypes';
import { GROUP_KIND_DETAILS, GROUP_KIND_OPTIONS, JOIN_POLICY_OPTIONS } from '../../constants/groupOptions';
import useFormSubmission from '../../hooks/useFormSubmission';
import ChipGroup from '../form/ChipGroup';
import FormField from '../form/FormField';
import FormSection from '../form/FormSection';
import RadioGroup from '../form/RadioGroup';
import TextField from '../form/TextField';
import FormScreen from '../layout/FormScreen';
import AreaSelect from '../places/AreaSelect';
import GameNamesInput, { appendGameName } from './GameNamesInput';

function includeTypedGameName({ typedGameName, ...fields }) {
  return { ...fields, gameNames: appendGameName(fields.gameNames, typedGameName.trim()) };
}

const formSchema = z.preprocess(includeTypedGameName, createGroupSchema);

/** `defaultValues` holds the group's fields and the display-only `areaName`. */
export default function GroupForm({ title, getSubmitLabel, defaultValues, mutation, onSaved }) {
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { ...defaultValues, typedGameName: '' } });
  const typedGameName = useController({ control: form.control, name: 'typedGameName' }).field;
  const submitForm = useFormSubmission({ form, mutation, onSaved });
  const [kind, areaName] = useWatch({ control: form.control, name: ['kind', 'areaName'] });

  function selectArea({ name, lat, lng }) {
    form.setValue('areaName', name);
    form.setValue('lat', lat, { shouldDirty: true });
    form.setValue('lng', lng, { shouldDirty: true });
  }

  return (
    <FormScreen
      title={title}
      submitLabel={getSubmitLabel(kind)}
      onSubmit={submitForm}
      isSubmitting={mutation.isPending}
    >
      <FormSection title="About">
        <FormField
          form={form}
          name="kind"
          input={ChipGroup}
          label="Group or club"
          isLabelHidden
          hint={GROUP_KIND_DETAILS[kind].description}
          options={GROUP_KIND_OPTIONS}
        />
        <FormField
          form={form}
          name="name"
          input={TextField}
          label="Name"
          placeholder="Tuesday Night Meeples"
          maxLength={MAX_GROUP_NAME_LENGTH}
          autoCapitalize="words"
        />
        <FormField
          form={form}
          name="description"
          input={TextField}
          label="Description"
          placeholder="When you meet, and who it’s for"
          maxLength={MAX_DESCRIPTION_LENGTH}
          multiline
        />
        <FormField
          form={form}
          name="lat"
          input={AreaSelect}
          label="Area"
          hint="The map shows this area, never an address."
          areaName={areaName}
          onSelect={selectArea}
        />
      </FormSection>
      <FormSection title="What you play">
        <FormField
          form={form}
          name="gameTypes"
          input={ChipGroup}
          label="Game types"
          options={GAME_TYPE_OPTIONS}
          isMultiple
        />
        <FormField
          form={form}
          name="gameNames"
          input={GameNamesInput}
          label="Games"
          hint="Players who search for these games will find you."
          text={typedGameName.value}
          onTextChange={typedGameName.onChange}
        />
      </FormSection>
      <FormSection title="Who can join">
        <FormField
          form={form}
          name="joinPolicy"
          input={RadioGroup}
          label="Who can join"
          isLabelHidden
          options={JOIN_POLICY_OPTIONS}
        />
      </FormSection>
    </FormScreen>
  );
}
