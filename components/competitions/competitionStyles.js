import { StyleSheet } from 'react-native';
import { colors, spacing, withOpacity } from '../../styles/tokens';

export const competitionStyles = StyleSheet.create({
  /** The tint of a card that is about the viewer, or selected. */
  highlighted: { backgroundColor: withOpacity(colors.accent, 0.2), borderColor: withOpacity(colors.accent, 0.6) },
  rowCard: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  listHeader: { paddingBottom: spacing.md },
});
