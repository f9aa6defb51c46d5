import { colors } from '../../styles/tokens';
import Avatar from '../ui/Avatar';
import GameCover from '../ui/GameCover';
import IconTile from '../ui/IconTile';

export default function ConversationPicture({ conversation: { otherUser, session, group, title }, size }) {
  if (otherUser) {
    return <Avatar user={otherUser} size={size} />;
  }
  if (session) {
    return <GameCover name={title} gameType={session.gameType} size={size} />;
  }
  return group ? (
    <IconTile icon="account-group" color={colors.heading} size={size} />
  ) : (
    <IconTile icon="forum" color={colors.link} size={size} isRound />
  );
}
