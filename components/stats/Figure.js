import { colors } from '../../styles/tokens';
import Column from '../ui/Column';
import Typography from '../ui/Typography';

/** A number above its label, read as one phrase by screen readers. */
export default function Figure({ value, label, variant = 'heading', color, style }) {
  return (
    <Column accessible role="group" aria-label={`${label}: ${value}`} style={style}>
      <Typography variant={variant} color={color} align="center" numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Typography>
      <Typography variant="caption" color={colors.muted} align="center" numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </Typography>
    </Column>
  );
}
