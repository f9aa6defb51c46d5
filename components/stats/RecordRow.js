import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../styles/tokens';
import { joinParts } from '../../utils/text';
import Column from '../ui/Column';
import Row from '../ui/Row';
import Touchable from '../ui/Touchable';
import Typography from '../ui/Typography';
import { countRankedGames, formatRate, formatRecord, RECORD_SERIES } from './statsLabels';

function RecordBar({ record }) {
  return (
    <View style={[styles.bar, countRankedGames(record) === 0 && styles.emptyBar]}>
      {RECORD_SERIES.filter(({ field }) => record[field] > 0).map(({ field, color }) => (
        <View key={field} style={[styles.segment, { flex: record[field], backgroundColor: color }]} />
      ))}
    </View>
  );
}

/** A title with a bar of wins, draws and losses. `record` is a Totals, or a head-to-head Record, which has no rate. */
export default function RecordRow({ leading, title, record, onPress }) {
  const Container = onPress ? Touchable : View;
  const isHeadToHead = record.together !== undefined;

  return (
    <Container onPress={onPress} style={[styles.row, isHeadToHead && styles.spacedRow]}>
      {leading}
      <Column isFlexible gap="xs">
        <Row>
          <Typography variant="bodyStrong" numberOfLines={2} style={styles.title}>
            {title}
          </Typography>
          <Typography variant="caption" color={colors.muted}>
            {formatRecord(record)}
          </Typography>
          {!isHeadToHead && <Typography variant="bodyStrong">{formatRate(record.winRate)}</Typography>}
        </Row>
        <RecordBar record={record} />
        {record.together > 0 && (
          <Typography variant="caption" color={colors.muted}>
            {joinParts(countRankedGames(record) > 0 && `${record.played} played`, `${record.together} together`)}
          </Typography>
        )}
      </Column>
    </Container>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: 48 },
  spacedRow: { paddingVertical: spacing.xs },
  title: { flex: 1 },
  bar: { flexDirection: 'row', gap: 2, height: 6, borderRadius: radii.pill },
  emptyBar: { backgroundColor: colors.card },
  segment: { borderRadius: radii.pill },
});
