import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { colors, radii, spacing } from '../../styles/tokens';
import Card from '../ui/Card';
import Column from '../ui/Column';
import Row from '../ui/Row';
import Typography from '../ui/Typography';
import Figure from './Figure';
import { countRankedGames, formatRate, RECORD_SERIES } from './statsLabels';

const RING_SIZE = 128;
const RING_WIDTH = 11;
const RING_RADIUS = (RING_SIZE - RING_WIDTH) / 2;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
const CIRCLE_PROPS = { cx: RING_SIZE / 2, cy: RING_SIZE / 2, r: RING_RADIUS, strokeWidth: RING_WIDTH, fill: 'none' };

/** Every arc starts at the top: the wins cover the draws, which cover the track of losses. */
function RecordRing({ totals }) {
  const [winSeries, drawSeries, lossSeries] = RECORD_SERIES;
  const renderArc = (gameCount, color) =>
    gameCount > 0 && (
      <Circle
        {...CIRCLE_PROPS}
        stroke={color}
        strokeDasharray={[(RING_LENGTH * gameCount) / countRankedGames(totals), RING_LENGTH]}
      />
    );

  return (
    <View aria-hidden style={styles.arcs}>
      <Svg width={RING_SIZE} height={RING_SIZE}>
        <Circle {...CIRCLE_PROPS} stroke={lossSeries.color} />
        {renderArc(totals.wins + totals.draws, drawSeries.color)}
        {renderArc(totals.wins, winSeries.color)}
      </Svg>
    </View>
  );
}

export default function WinRateCard({ totals }) {
  return (
    <Card style={styles.card}>
      <View style={styles.ring}>
        <RecordRing totals={totals} />
        <Figure value={formatRate(totals.winRate)} label="Win rate" variant="hero" />
      </View>
      <Column isFlexible gap="sm">
        {RECORD_SERIES.map(({ field, label, color }) => (
          <Row key={field} accessible role="group" aria-label={`${label}: ${totals[field]}`}>
            <View style={[styles.dot, { backgroundColor: color }]} />
            <Typography color={colors.secondary} numberOfLines={1} style={styles.legendLabel}>
              {label}
            </Typography>
            <Typography variant="heading">{totals[field]}</Typography>
          </Row>
        ))}
        {totals.unranked > 0 && (
          <Typography variant="caption" color={colors.muted}>
            Plus {totals.unranked} not ranked
          </Typography>
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg + 2, borderColor: colors.emphasisedBorder },
  ring: { width: RING_SIZE, height: RING_SIZE, justifyContent: 'center', paddingHorizontal: RING_WIDTH + 2 },
  arcs: { position: 'absolute', top: 0, left: 0, transform: [{ rotate: '-90deg' }] },
  dot: { width: 8, height: 8, borderRadius: radii.pill },
  legendLabel: { flex: 1 },
});
