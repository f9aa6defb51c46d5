import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../styles/tokens';
import Card from '../ui/Card';
import ListRow from '../ui/ListRow';

export default function ImportProgress({ fileName, uploadFraction }) {
  const percent = Math.round(uploadFraction * 100);
  return (
    <Card style={styles.card}>
      <ListRow
        icon="file-table"
        iconColor={colors.link}
        title={percent < 100 ? `Uploading… ${percent}%` : 'Adding your games…'}
        subtitle={fileName}
      />
      <View role="progressbar" aria-label="Import progress" aria-valuenow={percent} style={styles.track}>
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderColor: colors.emphasisedBorder },
  track: { height: 6, borderRadius: radii.pill, backgroundColor: colors.raised },
  fill: { flex: 1, borderRadius: radii.pill, backgroundColor: colors.accent },
});
