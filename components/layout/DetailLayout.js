import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing, withOpacity } from '../../styles/tokens';
import Column from '../ui/Column';
import OfflineBanner from '../ui/OfflineBanner';
import QueryRefreshControl from '../ui/QueryRefreshControl';
import Row from '../ui/Row';
import Typography from '../ui/Typography';
import BackButton from './BackButton';

const COVER_HEIGHT = 232;
const COVER_FADE = [withOpacity(colors.page, 0), withOpacity(colors.page, 0.55), colors.page];
const LONG_TITLE_LENGTH = 22;

/**
 * A detail screen: `cover` (a banner `GameCover`) behind `tags` and `title`, then the sections, then `footer`.
 * `actions` are overlay icon buttons. Their bar turns solid as the cover scrolls away.
 */
export default function DetailLayout({ query, cover, tags, title, titleAccessory, actions, footer, children }) {
  const insets = useSafeAreaInsets();
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));
  const barStyle = useAnimatedStyle(() => ({ opacity: interpolate(scrollOffset.get(), [40, 120], [0, 1], 'clamp') }));

  return (
    <View style={styles.screen}>
      <Row style={[styles.bar, { paddingTop: insets.top + spacing.sm }]}>
        <Animated.View style={[StyleSheet.absoluteFill, styles.barBackground, barStyle]} />
        <BackButton variant="overlay" />
        <Row>{actions}</Row>
      </Row>
      <Animated.ScrollView
        onScroll={handleScroll}
        scrollEventThrottle={16}
        refreshControl={<QueryRefreshControl query={query} progressViewOffset={insets.top} />}
        contentContainerStyle={{ paddingBottom: insets.bottom + spacing.xl }}
      >
        <View style={[styles.hero, { minHeight: COVER_HEIGHT + insets.top, paddingTop: insets.top + 96 }]}>
          {cover}
          <LinearGradient colors={COVER_FADE} locations={[0.2, 0.65, 1]} style={StyleSheet.absoluteFill} />
          <Row isWrapping gap="xs">
            {tags}
          </Row>
          <Row>
            <Typography role="heading" variant={title.length > LONG_TITLE_LENGTH ? 'title' : 'hero'}>
              {title}
            </Typography>
            {titleAccessory}
          </Row>
        </View>
        <Column gap="lg" style={styles.content}>
          <OfflineBanner isFullWidth={false} />
          {children}
        </Column>
      </Animated.ScrollView>
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  bar: {
    position: 'absolute',
    zIndex: 1,
    left: 0,
    right: 0,
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
    pointerEvents: 'box-none',
  },
  barBackground: { backgroundColor: colors.bar, pointerEvents: 'none' },
  hero: { justifyContent: 'flex-end', gap: spacing.xs, paddingHorizontal: spacing.lg },
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
