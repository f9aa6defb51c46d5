import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import useNow from '../../hooks/useNow';
import useViewerId from '../../hooks/useViewerId';
import { gameTypeColors } from '../../styles/tokens';
import { formatDistance } from '../../utils/text';
import { formatStart } from '../../utils/timeFormats';
import GameCover from '../ui/GameCover';
import ListingCard, { LISTING_COVER_SIZE } from '../ui/ListingCard';
import { getSessionTag, getShortPlaceName } from './sessionLabels';

/** Shows the distance for a map pin, otherwise the place. */
function SessionCard({ session }) {
  const navigation = useNavigation();
  const now = useNow();
  const viewerId = useViewerId();
  const isApproximate = session.placeKind === 'private';

  return (
    <ListingCard
      cover={<GameCover name={session.gameName} gameType={session.gameType} size={LISTING_COVER_SIZE} />}
      overline={formatStart(session, now)}
      overlineColor={gameTypeColors[session.gameType].accent}
      title={session.gameName}
      users={session.attendeePreview}
      detail={
        session.distanceKm === undefined
          ? getShortPlaceName(session)
          : formatDistance(session.distanceKm, { isApproximate })
      }
      tag={getSessionTag(session, viewerId)}
      onPress={() => navigation.push('SessionDetail', { sessionId: session.id })}
    />
  );
}

export default memo(SessionCard);
