import { zodResolver } from '@hookform/resolvers/zod';
import { MAX_BIO_LENGTH, updateProfileSchema } from '@tablemoot/schemas/profile';
import { useForm } from 'react-hook-form';
import FormField from '../../components/form/FormField';
import FormSection from '../../components/form/FormSection';
import TextField from '../../components/form/TextField';
import FormScreen from '../../components/layout/FormScreen';
import HomeAreaField from '../../components/profile/HomeAreaField';
import IdentityFields from '../../components/profile/IdentityFields';
import useOwnProfile from '../../hooks/profile/useOwnProfile';
import useSaveProfile from '../../hooks/profile/useSaveProfile';
import { useIsUploadingAvatar } from '../../hooks/profile/useUploadAvatar';
import useFormSubmission from '../../hooks/useFormSubmission';

export default function EditProfileScreen({ navigation }) {
  const { displayName, handle, avatarUrl, bio, homeLat, homeLng, homeAreaName } = useOwnProfile().data;
  const form = useForm({
    resolver: zodResolver(updateProfileSchema),
    defaultValues: { displayName, handle, avatarUrl, bio, homeLat, homeLng, homeAreaName },
  });
  const saveProfile = useSaveProfile();
  const isUploadingAvatar = useIsUploadingAvatar();
  const submitForm = useFormSubmission({ form, mutation: saveProfile, onSaved: () => navigation.goBack() });

  return (
    <FormScreen
      title="Edit profile"
      submitLabel="Save"
      onSubmit={submitForm}
      isSubmitting={saveProfile.isPending || isUploadingAvatar}
    >
      <FormSection title="You">
        <IdentityFields form={form} />
        <FormField
          form={form}
          name="bio"
          input={TextField}
          label="Bio"
          placeholder="What do you like to play, and when?"
          maxLength={MAX_BIO_LENGTH}
          multiline
        />
      </FormSection>
      <FormSection title="Where you play">
        <HomeAreaField form={form} />
      </FormSection>
    </FormScreen>
  );
}
