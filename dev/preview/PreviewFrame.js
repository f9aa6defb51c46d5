import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, spacing } from '../../styles/tokens';
import DevPanel from './DevPanel';

const MIN_WIDTH_FOR_PANEL = 800;

/** In a wide window, shows the app at phone width beside the development panel. */
export default function PreviewFrame({ apiUrl, children }) {
  const isWide = useWindowDimensions().width >= MIN_WIDTH_FOR_PANEL;
  return (
    <View style={[styles.page, isWide && styles.widePage]}>
      <View style={isWide ? styles.phone : styles.fullScreen}>{children}</View>
      {isWide && <DevPanel apiUrl={apiUrl} />}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.raised },
  widePage: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxl,
    padding: spacing.lg,
  },
  fullScreen: { flex: 1, overflow: 'hidden' },
  phone: { width: 390, height: '100%', maxHeight: 844, borderRadius: 32, overflow: 'hidden' },
});
