import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import useNow from '../../hooks/useNow';
import { gameTypeColors } from '../../styles/tokens';
import { getTimePart } from '../../utils/localTime';
import { formatDistance, joinParts } from '../../utils/text';
import { formatStartDay } from '../../utils/timeFormats';
import ListingCard, { LISTING_COVER_SIZE } from '../ui/ListingCard';
import EventCover from './EventCover';
import { EVENT_KIND_LABELS, getEventTag } from './eventLabels';

/** Shows the distance for a map pin, otherwise the start time. */
function EventCard({ event }) {
  const navigation = useNavigation();
  const now = useNow();

  return (
    <ListingCard
      cover={<EventCover event={event} size={LISTING_COVER_SIZE} />}
      overline={joinParts(formatStartDay(event, now), EVENT_KIND_LABELS[event.eventKind])}
      overlineColor={gameTypeColors[event.gameType ?? 'other'].accent}
      title={event.title}
      users={event.entrantPreview}
      detail={event.distanceKm === undefined ? getTimePart(event.startLocal) : formatDistance(event.distanceKm)}
      tag={getEventTag(event, now)}
      onPress={() => navigation.push('EventDetail', { eventId: event.id })}
    />
  );
}

export default memo(EventCard);
