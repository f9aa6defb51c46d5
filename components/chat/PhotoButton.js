import { useMutation } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { usePickPhoto } from '../../hooks/chat/chatMutations';
import { enqueuePhoto } from '../../services/outbox';
import { colors, radii } from '../../styles/tokens';
import Button from '../ui/Button';
import IconButton from '../ui/IconButton';
import Sheet from '../ui/Sheet';

/** Picks a photo, and shows it for confirmation before it is sent. */
export default function PhotoButton({ conversationId }) {
  const pickPhoto = usePickPhoto();
  const uri = pickPhoto.data?.uri;
  const sendPhoto = useMutation({
    mutationFn: () => enqueuePhoto({ conversationId, uri }),
    meta: { skipsInvalidation: true },
    onSuccess: () => pickPhoto.reset(),
  });

  return (
    <>
      <IconButton icon="image-outline" label="Add a photo" variant="filled" onPress={() => pickPhoto.mutate()} />
      {Boolean(uri) && (
        <Sheet title="Send this photo?" onClose={() => pickPhoto.reset()}>
          <Image
            source={{ uri }}
            accessibilityLabel="The photo you picked"
            contentFit="contain"
            style={styles.preview}
          />
          <Button label="Send photo" icon="send" isBusy={sendPhoto.isPending} onPress={() => sendPhoto.mutate()} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  preview: { height: 300, borderRadius: radii.card, backgroundColor: colors.inset },
});
