import { zodResolver } from '@hookform/resolvers/zod';
import { createProfileSchema } from '@tablemoot/schemas/profile';
import { useForm } from 'react-hook-form';
import FormField from '../../components/form/FormField';
import FormSection from '../../components/form/FormSection';
import RadioGroup from '../../components/form/RadioGroup';
import FormScreen from '../../components/layout/FormScreen';
import HomeAreaField from '../../components/profile/HomeAreaField';
import IdentityFields from '../../components/profile/IdentityFields';
import IconButton from '../../components/ui/IconButton';
import { LOCATION_SHARING_OPTIONS } from '../../constants/locationSharing';
import useSignOut from '../../hooks/auth/useSignOut';
import useHandleSuggestion from '../../hooks/profile/useHandleSuggestion';
import useSaveProfile from '../../hooks/profile/useSaveProfile';
import { useIsUploadingAvatar } from '../../hooks/profile/useUploadAvatar';
import useFormSubmission from '../../hooks/useFormSubmission';

const ACCOUNT_TYPE_OPTIONS = [
  { value: 'player', label: 'Player', icon: 'chess-pawn', description: 'Find games and host sessions' },
  { value: 'store', label: 'Game store', icon: 'storefront', description: 'Also run a store page and post events' },
];

const DEFAULT_VALUES = { displayName: '', handle: '', avatarUrl: null, accountType: 'player', locationSharing: 'off' };

export default function ProfileSetupScreen() {
  const form = useForm({ resolver: zodResolver(createProfileSchema), defaultValues: DEFAULT_VALUES });
  const saveProfile = useSaveProfile();
  const isUploadingAvatar = useIsUploadingAvatar();
  const submitForm = useFormSubmission({ form, mutation: saveProfile });
  const signOut = useSignOut();
  useHandleSuggestion(form);

  return (
    <FormScreen
      title="Set up your profile"
      actions={<IconButton icon="logout" label="Sign out" onPress={signOut} />}
      submitLabel="Continue"
      onSubmit={submitForm}
      isSubmitting={saveProfile.isPending || isUploadingAvatar}
    >
      <FormSection title="You">
        <IdentityFields form={form} />
      </FormSection>
      <FormSection title="Account type">
        <FormField
          form={form}
          name="accountType"
          input={RadioGroup}
          label="Account type"
          isLabelHidden
          options={ACCOUNT_TYPE_OPTIONS}
        />
      </FormSection>
      <FormSection title="Where you play">
        <HomeAreaField form={form} />
        <FormField
          form={form}
          name="locationSharing"
          input={RadioGroup}
          label="Show me on the map"
          options={LOCATION_SHARING_OPTIONS}
        />
      </FormSection>
    </FormScreen>
  );
}
