import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useOwnProfile from '../../hooks/profile/useOwnProfile';
import { colors, sizes, spacing } from '../../styles/tokens';
import NotificationBell from '../notifications/NotificationBell';
import Avatar from '../ui/Avatar';
import Column from '../ui/Column';
import IconButton from '../ui/IconButton';
import OfflineBanner from '../ui/OfflineBanner';
import Touchable from '../ui/Touchable';
import Typography from '../ui/Typography';

/** A tab's frame. `createButton` replaces the default, which hosts a session. */
export default function TabScreen({ title, createButton, children }) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { data: profile } = useOwnProfile();

  return (
    <View style={styles.screen}>
      <LinearGradient
        colors={[colors.headerGlow, colors.page]}
        style={[styles.header, { paddingTop: insets.top + spacing.md }]}
      >
        <Touchable aria-label="Your profile" onPress={() => navigation.navigate('Profile')}>
          <Avatar user={profile} size={sizes.touchTarget} />
        </Touchable>
        <Typography role="heading" variant="title" numberOfLines={1} style={styles.title}>
          {title}
        </Typography>
        {createButton ?? (
          <IconButton
            icon="plus"
            label="Host a session"
            variant="filled"
            onPress={() => navigation.navigate('HostSession')}
          />
        )}
        <NotificationBell />
      </LinearGradient>
      <OfflineBanner />
      <Column isFlexible>{children}</Column>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  title: { flex: 1 },
});
