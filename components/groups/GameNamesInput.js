import { MAX_GAME_NAME_LENGTH } from '@tablemoot/schemas/common';
import { MAX_GROUP_GAME_COUNT } from '@tablemoot/schemas/groups';
import useGameSuggestions from '../../hooks/games/useGameSuggestions';
import TextField from '../form/TextField';
import Chip from '../ui/Chip';
import Column from '../ui/Column';
import Row from '../ui/Row';

const MAX_SUGGESTION_COUNT = 4;

const containsName = (names, name) => names.some((other) => other.toLowerCase() === name.toLowerCase());

/** Ignores a `name` that is blank or already listed. */
export function appendGameName(gameNames, name) {
  return name === '' || containsName(gameNames, name) ? gameNames : [...gameNames, name];
}

/** Edits an array of game names. Free text is valid. The form holds `text`, so that saving can include it. */
export default function GameNamesInput({ value: gameNames, onChange, text, onTextChange, label, hasError }) {
  const typedName = text.trim();
  const suggestedNames = useGameSuggestions(text)
    .map((game) => game.name)
    .slice(0, MAX_SUGGESTION_COUNT);
  const isFreeText = typedName !== '' && !containsName(suggestedNames, typedName);
  const addableNames = (isFreeText ? [...suggestedNames, typedName] : suggestedNames).filter(
    (name) => !containsName(gameNames, name),
  );

  function addName(name) {
    onChange(appendGameName(gameNames, name));
    onTextChange('');
  }

  return (
    <Column gap="md">
      {gameNames.length > 0 && (
        <Row isWrapping>
          {gameNames.map((name) => (
            <Chip
              key={name}
              label={name}
              aria-label={`Remove ${name}`}
              icon="close"
              isSelected
              onPress={() => onChange(gameNames.filter((other) => other !== name))}
            />
          ))}
        </Row>
      )}
      {gameNames.length < MAX_GROUP_GAME_COUNT && (
        <>
          <TextField
            value={text}
            onChange={onTextChange}
            label={label}
            hasError={hasError}
            icon="magnify"
            placeholder="Add a game"
            maxLength={MAX_GAME_NAME_LENGTH}
            autoCapitalize="words"
            autoCorrect={false}
            enterKeyHint="done"
            onSubmitEditing={() => addName(typedName)}
          />
          {addableNames.length > 0 && (
            <Row isWrapping>
              {addableNames.map((name) => (
                <Chip key={name} label={name} aria-label={`Add ${name}`} icon="plus" onPress={() => addName(name)} />
              ))}
            </Row>
          )}
        </>
      )}
    </Column>
  );
}
