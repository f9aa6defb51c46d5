import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../styles/tokens';
import GameCover from '../ui/GameCover';
import Section from '../ui/Section';
import Touchable from '../ui/Touchable';
import Typography from '../ui/Typography';

const COVER_SIZE = 96;

/** A row of covers for `items`, the latest of `totalCount` games. `emptyState` replaces it when there are none. */
export default function CollectionShelf({ items, totalCount, emptyState, onOpen }) {
  if (totalCount === 0) {
    return <Section title="Collection">{emptyState}</Section>;
  }
  return (
    <Section title={`Collection · ${totalCount.toLocaleString()}`} action={{ label: 'See all', onPress: onOpen }}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.shelf}
        contentContainerStyle={styles.covers}
      >
        {items.map((item) => (
          <Touchable key={item.id} onPress={onOpen} style={styles.game}>
            <GameCover name={item.name} gameType={item.gameType} size={COVER_SIZE} />
            <Typography variant="captionStrong" numberOfLines={1}>
              {item.name}
            </Typography>
          </Touchable>
        ))}
      </ScrollView>
    </Section>
  );
}

const styles = StyleSheet.create({
  shelf: { marginHorizontal: -spacing.lg },
  covers: { paddingHorizontal: spacing.lg, gap: spacing.md },
  game: { width: COVER_SIZE, gap: spacing.xs },
});
