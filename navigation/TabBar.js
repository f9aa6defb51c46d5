import { StyleSheet, View } from 'react-native';
import CountBadge from '../components/ui/CountBadge';
import Icon from '../components/ui/Icon';
import Touchable from '../components/ui/Touchable';
import Typography from '../components/ui/Typography';
import { colors, radii, spacing } from '../styles/tokens';

/** Reads each tab's `tabBarIconName` and `tabBarBadge` options. */
export default function TabBar({ state, descriptors, navigation, insets }) {
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}>
      {state.routes.map((route, index) => {
        const { tabBarIconName, tabBarBadge } = descriptors[route.key].options;
        const isSelected = index === state.index;
        const color = isSelected ? colors.text : colors.muted;
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={tabBarBadge ? `${route.name}, ${tabBarBadge} unread` : route.name}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(route.name)}
            style={styles.tab}
          >
            <Icon name={tabBarIconName} size={25} color={color} />
            <Typography variant="tab" color={color} maxFontSizeMultiplier={1.3} numberOfLines={1}>
              {route.name}
            </Typography>
            <View style={[styles.underline, isSelected && styles.selectedUnderline]} />
            <CountBadge count={tabBarBadge} style={styles.badge} />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.bar },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: spacing.sm },
  underline: { width: 34, height: 3, marginTop: 2, borderRadius: radii.pill },
  selectedUnderline: { backgroundColor: colors.accent },
  badge: { position: 'absolute', top: 2, left: '54%' },
});
