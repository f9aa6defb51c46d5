import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, spacing } from '../../styles/tokens';
import Button from './Button';
import Column from './Column';
import GameCover from './GameCover';
import Typography from './Typography';

// In a shorter window the covers would push a compact state's action out of view.
const MIN_HEIGHT_FOR_COMPACT_COVERS = 700;

/** A fan of covers with `icon` on the middle one, a sentence and the next actions, each `{label, onPress}`. */
export default function EmptyState({ icon, title, message, action, secondaryAction, isCompact = false }) {
  const { height } = useWindowDimensions();
  const hasCovers = !isCompact || height >= MIN_HEIGHT_FOR_COMPACT_COVERS;
  const coverSize = isCompact ? 56 : 88;
  return (
    <Column gap={isCompact ? 'md' : 'xl'} style={[styles.container, isCompact && styles.compact]}>
      {hasCovers && (
        <View style={styles.fan}>
          <GameCover name="Hearts" gameType="card" size={coverSize} style={styles.leftCover} />
          <GameCover name="Pawn" gameType="board" size={coverSize * 1.1} icon={icon} style={styles.middleCover} />
          <GameCover name="Quest" gameType="roleplaying" size={coverSize} style={styles.rightCover} />
        </View>
      )}
      <Column gap="xs">
        <Typography role="heading" variant={isCompact ? 'subheading' : 'heading'} align="center">
          {title}
        </Typography>
        {Boolean(message) && (
          <Typography color={colors.secondary} align="center">
            {message}
          </Typography>
        )}
      </Column>
      <Column gap="sm">
        {action && <Button isCompact={isCompact} {...action} />}
        {secondaryAction && <Button variant="link" {...secondaryAction} />}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', padding: spacing.xxl },
  compact: { paddingVertical: spacing.md },
  fan: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  leftCover: { transform: [{ translateX: 20 }, { translateY: 10 }, { rotate: '-14deg' }] },
  middleCover: { zIndex: 1, borderWidth: 3, borderColor: colors.page },
  rightCover: { transform: [{ translateX: -20 }, { translateY: 10 }, { rotate: '14deg' }] },
});
