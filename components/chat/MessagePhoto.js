import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import usePhotoSource from '../../hooks/chat/usePhotoSource';
import { colors, radii } from '../../styles/tokens';
import Icon from '../ui/Icon';

// A fixed frame keeps the list from jumping when the photo loads.
const PHOTO_SIZE = 208;

export default function MessagePhoto({ message }) {
  const source = usePhotoSource(message);
  return (
    <View style={styles.frame}>
      <Icon name="image-outline" size={36} color={colors.track} />
      <Image
        source={source}
        recyclingKey={message.id}
        accessibilityLabel=""
        contentFit="cover"
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: PHOTO_SIZE,
    maxWidth: '100%',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.inset,
  },
});
