import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../styles/tokens';
import { formatCount, getFirstName } from '../../utils/text';
import Avatar from '../ui/Avatar';
import Button from '../ui/Button';
import CapacityBar from '../ui/CapacityBar';
import Card from '../ui/Card';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import Touchable from '../ui/Touchable';
import Typography from '../ui/Typography';

const SEAT_SIZE = 48;
const SEATS_PER_ROW = 5;
const COLLAPSED_SEAT_COUNT = 2 * SEATS_PER_ROW;

function TakenSeat({ user, isHost }) {
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label={isHost ? `${user.displayName}, host` : user.displayName}
      onPress={() => navigation.push('UserProfile', { userId: user.id })}
      style={styles.seat}
    >
      <Avatar user={user} size={SEAT_SIZE} />
      <Typography variant="caption" color={colors.secondary} numberOfLines={1}>
        {getFirstName(user.displayName)}
      </Typography>
      {isHost && (
        <Typography variant="tag" color={colors.notice}>
          Host
        </Typography>
      )}
    </Touchable>
  );
}

function FreeSeat() {
  return (
    <View style={styles.seat}>
      <View style={styles.freeSeat}>
        <Icon name="sofa-single" size={20} color={colors.muted} />
      </View>
      <Typography variant="caption" color={colors.muted}>
        Free
      </Typography>
    </View>
  );
}

export default function SeatsCard({ session }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const users = session.attendees.filter(({ rsvp }) => rsvp === 'going').map(({ user }) => user);
  const shownUsers = isExpanded ? users : users.slice(0, COLLAPSED_SEAT_COUNT);
  const isScheduled = session.status === 'scheduled';
  const freeSeatCount = isScheduled
    ? Math.min(session.maxSeats - session.goingCount, COLLAPSED_SEAT_COUNT - users.length)
    : 0;

  return (
    <Card>
      <Row style={styles.header}>
        <Typography role="heading" variant="subheading">
          At the table
        </Typography>
        <Typography variant="caption" color={colors.secondary}>
          {session.goingCount} / {session.maxSeats} seats
        </Typography>
      </Row>
      <CapacityBar takenCount={session.goingCount} capacity={session.maxSeats} />
      <View style={styles.seats}>
        {shownUsers.map((user) => (
          <TakenSeat key={user.id} user={user} isHost={user.id === session.hostUserId} />
        ))}
        {Array.from({ length: freeSeatCount }, (_, index) => (
          <FreeSeat key={index} />
        ))}
      </View>
      {shownUsers.length < users.length && (
        <Button variant="link" label={`Show all ${users.length}`} onPress={() => setIsExpanded(true)} />
      )}
      {isScheduled && session.waitlistCount > 0 && (
        <Typography variant="caption" color={colors.secondary}>
          {formatCount(session.waitlistCount, 'player')} on the waitlist
        </Typography>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { justifyContent: 'space-between' },
  seats: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm, marginHorizontal: -spacing.sm },
  seat: { width: `${100 / SEATS_PER_ROW}%`, alignItems: 'center', gap: 2 },
  freeSeat: {
    width: SEAT_SIZE,
    height: SEAT_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.muted,
  },
});
