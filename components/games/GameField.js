import { MAX_GAME_NAME_LENGTH } from '@tablemoot/schemas/common';
import { useWatch } from 'react-hook-form';
import { ScrollView, StyleSheet } from 'react-native';
import { GAME_TYPE_OPTIONS } from '../../constants/gameTypes';
import useGameSuggestions from '../../hooks/games/useGameSuggestions';
import { colors, radii, sizes, spacing } from '../../styles/tokens';
import ChipGroup from '../form/ChipGroup';
import FormField from '../form/FormField';
import TextField from '../form/TextField';
import Column from '../ui/Column';
import GameCover from '../ui/GameCover';
import Touchable from '../ui/Touchable';
import Typography from '../ui/Typography';

const SET_VALUE_OPTIONS = { shouldDirty: true, shouldValidate: true };

function SuggestionList({ games, onSelect }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.suggestions}
    >
      {games.map((game) => (
        <Touchable
          key={game.name}
          aria-label={`Choose ${game.name}`}
          onPress={() => onSelect(game)}
          style={styles.suggestion}
        >
          <GameCover name={game.name} gameType={game.gameType} size={32} />
          <Typography variant="captionStrong" numberOfLines={1}>
            {game.name}
          </Typography>
        </Touchable>
      ))}
    </ScrollView>
  );
}

/**
 * Edits the form's field `name` and its `gameType`. Free text is valid; a suggestion fills both fields and is passed
 * to `onSelect`. `hidesOwnedGames` leaves the user's collection out of the suggestions.
 */
export default function GameField({
  form,
  name = 'gameName',
  label = 'Game',
  placeholder = 'What are you playing?',
  hidesOwnedGames = false,
  onSelect,
}) {
  const text = useWatch({ control: form.control, name }) ?? '';
  const games = useGameSuggestions(text).filter((game) => !(hidesOwnedGames && game.source === 'collection'));

  function selectGame(game) {
    form.setValue(name, game.name, SET_VALUE_OPTIONS);
    form.setValue('gameType', game.gameType, SET_VALUE_OPTIONS);
    onSelect?.(game);
  }

  return (
    <Column gap="md">
      <FormField
        form={form}
        name={name}
        input={TextField}
        label={label}
        placeholder={placeholder}
        maxLength={MAX_GAME_NAME_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
      />
      {games.length > 0 && <SuggestionList key={games[0].name} games={games} onSelect={selectGame} />}
      <FormField form={form} name="gameType" input={ChipGroup} label="Game type" options={GAME_TYPE_OPTIONS} />
    </Column>
  );
}

const styles = StyleSheet.create({
  suggestions: { gap: spacing.sm },
  suggestion: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    maxWidth: 240,
    paddingLeft: 6,
    paddingRight: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.raised,
  },
});
