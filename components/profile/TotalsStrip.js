import FigureStrip from '../stats/FigureStrip';
import { formatRate } from '../stats/statsLabels';

export default function TotalsStrip({ totals }) {
  return (
    <FigureStrip
      figures={[
        { label: 'Played', value: totals.played },
        { label: 'Win rate', value: formatRate(totals.winRate) },
        { label: 'Attendance', value: formatRate(totals.attendanceRate) },
      ]}
    />
  );
}
