import { Image } from 'expo-image';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import useUploadAvatar from '../../hooks/profile/useUploadAvatar';
import { colors } from '../../styles/tokens';
import Field from '../form/Field';
import Avatar from '../ui/Avatar';
import Button from '../ui/Button';
import IconButton from '../ui/IconButton';
import IconTile from '../ui/IconTile';
import Row from '../ui/Row';

const AVATAR_SIZE = 72;
const DENIED_HINT = 'Photo access is off, so we’ll show your initials. You can allow it in your phone’s settings.';

function AvatarPreview({ displayName, avatarUrl, upload }) {
  // The server makes an upload public only once the profile is saved with it.
  if (upload && upload.url === avatarUrl) {
    return <Image source={{ uri: upload.localUri }} accessibilityLabel="Your new photo" style={styles.photo} />;
  }
  return avatarUrl || displayName.trim() ? (
    <Avatar user={{ displayName, avatarUrl }} size={AVATAR_SIZE} />
  ) : (
    <IconTile icon="account" color={colors.link} size={AVATAR_SIZE} isRound />
  );
}

export default function AvatarField({ form }) {
  const { field } = useController({ control: form.control, name: 'avatarUrl' });
  const displayName = useWatch({ control: form.control, name: 'displayName' });
  const uploadAvatar = useUploadAvatar();
  const [upload, setUpload] = useState(null);

  function handleUploadResult(result) {
    if (result.url) {
      setUpload(result);
      field.onChange(result.url);
    }
  }

  return (
    <Field hint={uploadAvatar.data?.isDenied && DENIED_HINT}>
      <Row gap="md">
        <AvatarPreview displayName={displayName} avatarUrl={field.value} upload={upload} />
        <Button
          isCompact
          variant="secondary"
          label={field.value ? 'Change photo' : 'Add a photo'}
          isBusy={uploadAvatar.isPending}
          onPress={() => uploadAvatar.mutate(undefined, { onSuccess: handleUploadResult })}
        />
        {field.value && (
          <IconButton
            icon="trash-can-outline"
            label="Remove photo"
            color={colors.muted}
            onPress={() => field.onChange(null)}
          />
        )}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  photo: { width: AVATAR_SIZE, height: AVATAR_SIZE, borderRadius: AVATAR_SIZE / 2 },
});
