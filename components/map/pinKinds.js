import { colors } from '../../styles/tokens';
import PlayerCard from '../discover/PlayerCard';
import EventCard from '../events/EventCard';
import GroupCard from '../groups/GroupCard';
import SessionCard from '../sessions/SessionCard';
import StoreCard from '../stores/StoreCard';
import { BadgePin, PlayerPin, SessionPin } from './Pins';

/** What differs between the kinds of pin: the spoken noun, the marker, the list card and the screen that opens. */
export const PIN_KINDS = {
  session: {
    noun: 'Session',
    renderMarker: (pin) => <SessionPin gameType={pin.gameType} />,
    renderCard: (pin) => <SessionCard session={pin} />,
    getRoute: (pin) => ['SessionDetail', { sessionId: pin.id }],
  },
  event: {
    noun: 'Event',
    renderMarker: (pin) => (
      <BadgePin icon={pin.eventKind === 'competition' ? 'trophy' : 'calendar-star'} color={colors.pink} />
    ),
    renderCard: (pin) => <EventCard event={pin} />,
    getRoute: (pin) => ['EventDetail', { eventId: pin.id }],
  },
  store: {
    noun: 'Store',
    renderMarker: () => <BadgePin icon="storefront" color={colors.text} />,
    renderCard: (pin) => <StoreCard store={pin} />,
    getRoute: (pin) => ['StorePage', { storeId: pin.id }],
  },
  group: {
    noun: 'Group',
    renderMarker: () => <BadgePin icon="account-group" color={colors.info} />,
    renderCard: (pin) => <GroupCard group={pin} />,
    getRoute: (pin) => ['GroupPage', { groupId: pin.id }],
  },
  player: {
    noun: 'Player',
    renderMarker: (pin) => <PlayerPin user={pin.user} />,
    renderCard: (pin) => <PlayerCard player={pin} />,
    getRoute: (pin) => ['UserProfile', { userId: pin.id }],
  },
};
