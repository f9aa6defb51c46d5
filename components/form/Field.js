import { colors } from '../../styles/tokens';
import Column from '../ui/Column';
import Typography from '../ui/Typography';

/** A label above an input, and its error or hint below. */
export default function Field({ label, hint, hintColor = colors.muted, errorMessage, children }) {
  const note = errorMessage ?? hint;
  return (
    <Column gap="sm">
      {Boolean(label) && (
        <Typography variant="captionStrong" color={colors.secondary}>
          {label}
        </Typography>
      )}
      {children}
      {Boolean(note) && (
        <Typography variant="caption" color={errorMessage ? colors.danger : hintColor} aria-live="polite">
          {note}
        </Typography>
      )}
    </Column>
  );
}
