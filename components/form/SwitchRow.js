import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../styles/tokens';
import ListRow from '../ui/ListRow';

/** The whole row toggles, which gives a larger target than the platform's switch. */
export default function SwitchRow({ value, onChange, label, description, icon, iconColor }) {
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      icon={icon}
      iconColor={iconColor}
      title={label}
      subtitle={description}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.trackOn]}>
          <View style={styles.thumb} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 3, borderRadius: radii.pill, backgroundColor: colors.track },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.commit },
  thumb: { width: 22, height: 22, borderRadius: radii.pill, backgroundColor: colors.text },
});
