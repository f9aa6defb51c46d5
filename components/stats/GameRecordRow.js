import { sizes } from '../../styles/tokens';
import GameCover from '../ui/GameCover';
import RecordRow from './RecordRow';

export default function GameRecordRow({ game, onPress }) {
  return (
    <RecordRow
      leading={<GameCover name={game.gameName} gameType={game.gameType} size={sizes.touchTarget} />}
      title={game.gameName}
      record={game}
      onPress={onPress}
    />
  );
}
