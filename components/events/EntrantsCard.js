import { useNavigation } from '@react-navigation/native';
import { colors } from '../../styles/tokens';
import { formatCount, getFirstName, joinParts } from '../../utils/text';
import AvatarStack from '../ui/AvatarStack';
import CapacityBar from '../ui/CapacityBar';
import Card from '../ui/Card';
import Column from '../ui/Column';
import ListRow from '../ui/ListRow';
import Row from '../ui/Row';
import Typography from '../ui/Typography';

/** "Ravi, Kenji, Elif and 4 more". */
function formatEntrantNames({ entrantPreview, registrationCount }) {
  const names = entrantPreview.map((user) => getFirstName(user.displayName)).join(', ');
  const otherCount = registrationCount - entrantPreview.length;
  if (!names) {
    return formatCount(otherCount, 'player');
  }
  return otherCount > 0 ? `${names} and ${otherCount} more` : names;
}

function formatAvailability({ entryCap, registrationCount, waitlistCount, isRegistrationOpen, isFull }) {
  if (!isRegistrationOpen || entryCap === null) {
    return null;
  }
  return joinParts(
    isFull ? 'Full' : `${formatCount(entryCap - registrationCount, 'place')} left`,
    waitlistCount > 0 && `${waitlistCount} on the waitlist`,
  );
}

export default function EntrantsCard({ event }) {
  const navigation = useNavigation();
  const { entryCap, registrationCount, entrantPreview } = event;

  return (
    <Card>
      <Row>
        <Column isFlexible>
          <Typography role="heading" variant="subheading">
            Entrants
          </Typography>
        </Column>
        <Typography variant="caption" color={colors.secondary}>
          {entryCap ? `${registrationCount} / ${entryCap}` : registrationCount} registered
        </Typography>
      </Row>
      {entryCap !== null && <CapacityBar takenCount={registrationCount} capacity={entryCap} />}
      {registrationCount > 0 ? (
        <ListRow
          aria-label={event.canManageEntrants ? 'Manage entrants' : 'See all entrants'}
          leading={entrantPreview.length > 0 && <AvatarStack users={entrantPreview} />}
          title={formatEntrantNames(event)}
          subtitle={formatAvailability(event)}
          onPress={() => navigation.push('EventEntrants', { eventId: event.id })}
        />
      ) : (
        <Typography color={colors.secondary}>
          {event.canRegister ? 'Be the first to register.' : 'Nobody has registered.'}
        </Typography>
      )}
    </Card>
  );
}
