import { useController, useWatch } from 'react-hook-form';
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

export default function AvatarField({ form }) {
  const { field } = useController({ control: form.control, name: 'avatarUrl' });
  const displayName = useWatch({ control: form.control, name: 'displayName' });
  const uploadAvatar = useUploadAvatar();

  return (
    <Field hint={uploadAvatar.data?.isDenied && DENIED_HINT}>
      <Row gap="md">
        {field.value || displayName.trim() ? (
          <Avatar user={{ displayName, avatarUrl: field.value }} size={AVATAR_SIZE} />
        ) : (
          <IconTile icon="account" color={colors.link} size={AVATAR_SIZE} isRound />
        )}
        <Button
          isCompact
          variant="secondary"
          label={field.value ? 'Change photo' : 'Add a photo'}
          isBusy={uploadAvatar.isPending}
          onPress={() => uploadAvatar.mutate(undefined, { onSuccess: ({ url }) => url && field.onChange(url) })}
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
