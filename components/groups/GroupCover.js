import { GROUP_KIND_DETAILS } from '../../constants/groupOptions';
import GameCover from '../ui/GameCover';

export function getMainGameType(group) {
  return group.gameTypes[0] ?? 'other';
}

/** A tile with `size`, otherwise a banner. */
export default function GroupCover({ group, size }) {
  const { icon } = GROUP_KIND_DETAILS[group.groupKind];
  return <GameCover name={group.name} gameType={getMainGameType(group)} icon={icon} size={size} />;
}
