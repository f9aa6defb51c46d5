import { memo } from 'react';
import { formatPlayerRange, joinParts } from '../../utils/text';
import GameCover from '../ui/GameCover';
import ListRow from '../ui/ListRow';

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
