import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, spacing } from '../../styles/tokens';
import Column from '../ui/Column';
import OfflineBanner from '../ui/OfflineBanner';
import Row from '../ui/Row';
import Typography from '../ui/Typography';
import BackButton from './BackButton';

/** A stack screen: back arrow, centred title, `actions` on the right, and the offline banner. */
export default function Screen({ title, actions, offlineMessage, children }) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <Row style={styles.header}>
        <Row style={styles.side}>
          <BackButton />
        </Row>
        <Typography role="heading" variant="subheading" numberOfLines={1}>
          {title}
        </Typography>
        <Row gap="xs" style={[styles.side, styles.actions]}>
          {actions}
        </Row>
      </Row>
      <OfflineBanner message={offlineMessage} />
      <Column isFlexible>{children}</Column>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  header: { minHeight: 56, paddingHorizontal: spacing.xs },
  side: { flex: 1, minWidth: sizes.touchTarget },
  actions: { justifyContent: 'flex-end' },
});
