import { colors } from '../../styles/tokens';
import { joinParts } from '../../utils/text';
import { formatLocalDate } from '../../utils/timeFormats';
import Column from '../ui/Column';
import GameCover from '../ui/GameCover';
import Row from '../ui/Row';
import Typography from '../ui/Typography';
import { getShortPlaceName } from './sessionLabels';

/** Names the session at the top of a screen that acts on it. */
export default function SessionSummary({ session }) {
  return (
    <Row gap="md">
      <GameCover name={session.gameName} gameType={session.gameType} size={56} />
      <Column isFlexible>
        <Typography variant="heading" numberOfLines={2}>
          {session.gameName}
        </Typography>
        <Typography variant="caption" color={colors.muted} numberOfLines={1}>
          {joinParts(formatLocalDate(session.startLocal), getShortPlaceName(session))}
        </Typography>
      </Column>
    </Row>
  );
}
