import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../styles/tokens';
import { formatCount } from '../../utils/text';
import Card from '../ui/Card';
import Column from '../ui/Column';
import Row from '../ui/Row';
import SectionHeading from '../ui/SectionHeading';
import Typography from '../ui/Typography';

const MIN_MONTH_COUNT = 6;
const MAX_MONTH_COUNT_WITH_NAMES = 8;
const MAX_BAR_HEIGHT = 60;
const MIN_BAR_HEIGHT = 3;

function trimLeadingEmptyMonths(months) {
  const firstPlayedIndex = months.findIndex(({ played }) => played > 0);
  const lastStartIndex = months.length - MIN_MONTH_COUNT;
  return months.slice(firstPlayedIndex === -1 ? lastStartIndex : Math.min(firstPlayedIndex, lastStartIndex));
}

export default function MonthlyChart({ months }) {
  const shownMonths = trimLeadingEmptyMonths(months);
  const maxPlayed = Math.max(1, ...shownMonths.map(({ played }) => played));
  const labelFormat = shownMonths.length > MAX_MONTH_COUNT_WITH_NAMES ? 'MMMMM' : 'MMM';

  function renderBar({ month, played }) {
    const date = parseISO(month);
    const height = Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * played) / maxPlayed);
    const label = `${format(date, 'MMMM yyyy')}: ${formatCount(played, 'game')}`;
    return (
      <Column key={month} isFlexible gap="xs" accessible role="img" aria-label={label}>
        <Typography variant="tag" color={colors.secondary} align="center" maxFontSizeMultiplier={1.2}>
          {played > 0 && played}
        </Typography>
        <View style={[styles.bar, { height }, played === 0 && styles.emptyBar]} />
        <Typography variant="tab" color={colors.muted} align="center" maxFontSizeMultiplier={1.2}>
          {format(date, labelFormat)}
        </Typography>
      </Column>
    );
  }

  return (
    <Card style={styles.card}>
      <SectionHeading title="Games per month" />
      <Row style={styles.bars}>{shownMonths.map(renderBar)}</Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: spacing.md },
  bars: { alignItems: 'flex-end', gap: 6 },
  bar: { borderRadius: 6, backgroundColor: colors.accent },
  emptyBar: { backgroundColor: colors.raised },
});
