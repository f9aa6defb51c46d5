import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { colors, spacing, withOpacity } from '../../styles/tokens';
import GameCover from '../ui/GameCover';
import Row from '../ui/Row';

const COVER_ROWS = [
  [
    ['roleplaying', 'wizard-hat'],
    ['board', 'chess-knight'],
    ['card', 'cards-playing'],
    ['miniature', 'sword-cross'],
  ],
  [
    ['miniature', 'shield-sword'],
    ['other', 'dice-multiple'],
    ['roleplaying', 'dice-d20'],
    ['board', 'castle'],
  ],
  [
    ['card', 'cards-spade'],
    ['board', 'hexagon-multiple'],
    ['miniature', 'axe-battle'],
    ['other', 'poker-chip'],
  ],
  [
    ['other', 'dice-5'],
    ['roleplaying', 'dice-d12'],
    ['card', 'cards'],
    ['board', 'chess-rook'],
  ],
];
const FADE = [withOpacity(colors.page, 0.1), withOpacity(colors.page, 0.35), colors.page];

/** The Welcome screen's backdrop. */
export default function CoverMosaic() {
  return (
    <View style={styles.frame}>
      <View style={styles.grid}>
        {COVER_ROWS.map((covers, rowIndex) => (
          <Row key={rowIndex} gap="md">
            {covers.map(([gameType, icon]) => (
              <GameCover key={icon} name={icon} gameType={gameType} icon={icon} size={124} />
            ))}
          </Row>
        ))}
      </View>
      <LinearGradient colors={FADE} locations={[0, 0.5, 0.92]} style={StyleSheet.absoluteFill} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', top: 0, left: 0, right: 0, height: '60%', alignItems: 'center', overflow: 'hidden' },
  grid: { gap: spacing.md, marginTop: -spacing.xl, transform: [{ rotate: '-11deg' }] },
});
