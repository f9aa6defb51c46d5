import { memo } from 'react';
import { formatCount, joinParts } from '../../utils/text';
import GameCover from '../ui/GameCover';
import ListRow from '../ui/ListRow';

function formatPlayerRange({ minPlayers, maxPlayers }) {
  if (!maxPlayers) {
    return minPlayers && `${minPlayers}+ players`;
  }
  if (!minPlayers) {
    return `Up to ${formatCount(maxPlayers, 'player')}`;
  }
  return minPlayers === maxPlayers ? formatCount(maxPlayers, 'player') : `${minPlayers}–${maxPlayers} players`;
}

function CollectionRow({ item, onSelect }) {
  return (
    <ListRow
      leading={<GameCover name={item.name} gameType={item.gameType} size={52} />}
      title={item.name}
      subtitle={joinParts(formatPlayerRange(item), item.note)}
      onPress={onSelect && (() => onSelect(item))}
    />
  );
}

export default memo(CollectionRow);
