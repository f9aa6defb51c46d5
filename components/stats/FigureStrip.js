import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../styles/tokens';
import Card from '../ui/Card';
import Figure from './Figure';

/** One card with a column for each of `figures`, which holds `{label, value, color?}`. */
export default function FigureStrip({ figures }) {
  return (
    <Card style={styles.strip}>
      {figures.map((figure, index) => (
        <Figure key={figure.label} {...figure} style={[styles.figure, index > 0 && styles.divided]} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: 0, paddingHorizontal: 0, paddingVertical: spacing.md },
  figure: { flex: 1, paddingHorizontal: spacing.xs },
  divided: { borderLeftWidth: 1, borderColor: colors.raised },
});
