import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../styles/tokens';
import Row from './Row';
import Touchable from './Touchable';
import Typography from './Typography';

/** `action` is an optional `{label, onPress}`. */
export default function SectionHeading({ title, action, style }) {
  return (
    <Row style={[styles.row, style]}>
      <Typography role="heading" variant="overline" color={colors.heading}>
        {title}
      </Typography>
      {action && (
        <Touchable hitSlop={spacing.lg} onPress={action.onPress}>
          <Typography variant="captionStrong" color={colors.link}>
            {action.label}
          </Typography>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'space-between' },
});
