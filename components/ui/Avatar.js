import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import useMediaSource from '../../hooks/useMediaSource';
import { avatarColors } from '../../styles/tokens';
import { pickBySeed } from '../../utils/pickBySeed';
import Typography from './Typography';

const MIN_SIZE_FOR_TWO_INITIALS = 30;

function getInitials(displayName, maxCount) {
  const words = displayName.trim().split(/\s+/).filter(Boolean);
  return words
    .slice(0, maxCount)
    .map((word) => [...word][0].toUpperCase())
    .join('');
}

/** `user` is a UserSummary. The initials show until the photo loads, or when there is none. */
export default function Avatar({ user, size = 42, style }) {
  const source = useMediaSource(user.avatarUrl);
  const backgroundColor = pickBySeed(avatarColors, user.displayName);

  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, borderRadius: size / 2, backgroundColor }, style]}
    >
      <Typography variant="button" allowFontScaling={false} style={{ fontSize: size * 0.4, lineHeight: size * 0.62 }}>
        {getInitials(user.displayName, size < MIN_SIZE_FOR_TWO_INITIALS ? 1 : 2)}
      </Typography>
      {source && <Image source={source} recyclingKey={source.uri} alt="" style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
