import { StyleSheet } from 'react-native';
import { colors } from '../../styles/tokens';
import IconButton from '../ui/IconButton';
import ListRow from '../ui/ListRow';
import Row from '../ui/Row';
import Typography from '../ui/Typography';

const LONG_PRESS_STEP = 10;

/** A labelled row for an integer from `min` to `max`. A long press steps by ten. */
export default function Stepper({ value, onChange, label, description, min, max }) {
  function renderButton({ icon, verb, direction, isAtLimit }) {
    const addSteps = (stepCount) => onChange(Math.min(max, Math.max(min, value + direction * stepCount)));
    return (
      <IconButton
        icon={icon}
        label={`${verb} ${label.toLowerCase()}`}
        color={isAtLimit ? colors.muted : colors.text}
        disabled={isAtLimit}
        onPress={() => addSteps(1)}
        onLongPress={() => addSteps(LONG_PRESS_STEP)}
        style={styles.button}
      />
    );
  }

  return (
    <ListRow
      title={label}
      subtitle={description}
      actions={
        <Row gap="xs">
          {renderButton({ icon: 'minus', verb: 'Decrease', direction: -1, isAtLimit: value <= min })}
          <Typography variant="heading" align="center" aria-live="polite" style={styles.value}>
            {value}
          </Typography>
          {renderButton({ icon: 'plus', verb: 'Increase', direction: 1, isAtLimit: value >= max })}
        </Row>
      }
    />
  );
}

const styles = StyleSheet.create({
  button: { backgroundColor: colors.raised },
  value: { minWidth: 40 },
});
