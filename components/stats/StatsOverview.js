import { StyleSheet } from 'react-native';
import { spacing, surfaces } from '../../styles/tokens';
import Column from '../ui/Column';
import Row from '../ui/Row';
import Figure from './Figure';
import MonthlyChart from './MonthlyChart';
import { formatRate } from './statsLabels';
import WinRateCard from './WinRateCard';

export default function StatsOverview({ stats }) {
  return (
    <Column gap="md">
      <WinRateCard totals={stats.overall} />
      <Row gap="md">
        <Figure label="Played" value={stats.overall.played} style={styles.tile} />
        <Figure label="Attendance" value={formatRate(stats.overall.attendanceRate)} style={styles.tile} />
        <Figure label="Win streak" value={stats.winStreak} style={styles.tile} />
      </Row>
      <MonthlyChart months={stats.months} />
    </Column>
  );
}

const styles = StyleSheet.create({
  tile: { ...surfaces.card, flex: 1, paddingVertical: spacing.md, paddingHorizontal: spacing.xs },
});
