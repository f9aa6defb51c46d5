import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '../../styles/tokens';
import Row from '../ui/Row';
import Touchable from '../ui/Touchable';
import Typography from '../ui/Typography';
import { RESULT_TAGS } from './resultLabels';

const RESULTS = ['win', 'loss', 'draw', 'unranked'];

export default function ResultPicker({ value, onChange, label }) {
  return (
    <Row role="radiogroup" aria-label={label} style={styles.options}>
      {RESULTS.map((result) => {
        const isSelected = result === value;
        return (
          <Touchable
            key={result}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(result)}
            style={[styles.option, isSelected && { backgroundColor: RESULT_TAGS[result].color }]}
          >
            <Typography variant="captionStrong" color={isSelected ? colors.page : colors.secondary}>
              {RESULT_TAGS[result].label}
            </Typography>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  options: { flexWrap: 'wrap', gap: 6 },
  option: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md - 2,
    borderRadius: radii.control - 2,
    backgroundColor: colors.page,
  },
});
