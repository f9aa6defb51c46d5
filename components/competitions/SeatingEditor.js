import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import useCompetitionMutation from '../../hooks/competitions/useCompetitionMutation';
import useFormSubmission from '../../hooks/useFormSubmission';
import { pairRound } from '../../services/api/competitions';
import { colors, sizes, spacing, surfaces } from '../../styles/tokens';
import { groupIntoTables, haveMet, swapSeats } from '../../utils/seating';
import Footer from '../layout/Footer';
import Avatar from '../ui/Avatar';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Column from '../ui/Column';
import Icon from '../ui/Icon';
import Tag from '../ui/Tag';
import Touchable from '../ui/Touchable';
import Typography from '../ui/Typography';
import { competitionStyles } from './competitionStyles';
import TableBadge from './TableBadge';

function saveSeats(eventId, { roundNumber, seats }) {
  return pairRound(eventId, { roundNumber, pairings: groupIntoTables(seats).map((table) => table.pairing) });
}

function Seat({ user, isSelected, onPress }) {
  return (
    <Touchable
      role="checkbox"
      aria-label={user.displayName}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.seat, isSelected && competitionStyles.highlighted]}
    >
      <Avatar user={user} size={26} />
      <Typography variant="bodyStrong" numberOfLines={1} style={styles.name}>
        {user.displayName}
      </Typography>
      <Icon name={isSelected ? 'check-circle' : 'swap-vertical'} size={20} color={colors.link} />
    </Touchable>
  );
}

/** `initialSeats` holds the players in table order, two to a table. */
export default function SeatingEditor({ eventId, roundNumber, initialSeats, earlierMatches }) {
  const navigation = useNavigation();
  const form = useForm({ defaultValues: { roundNumber, seats: initialSeats } });
  const { value: seats, onChange: setSeats } = useController({ control: form.control, name: 'seats' }).field;
  const [selectedUser, setSelectedUser] = useState(null);
  const mutation = useCompetitionMutation(eventId, saveSeats);
  const submitSeats = useFormSubmission({ form, mutation, onSaved: () => navigation.goBack() });
  const tables = groupIntoTables(seats);

  function selectUser(user) {
    if (selectedUser) {
      setSeats(swapSeats(seats, selectedUser, user));
    }
    setSelectedUser(selectedUser ? null : user);
  }

  function renderTable({ item: { users, pairing }, index }) {
    return (
      <Card style={[competitionStyles.rowCard, styles.table]}>
        <TableBadge tableNumber={pairing.playerBId && index + 1} />
        <Column isFlexible gap="sm">
          {users.map((user) => (
            <Seat
              key={user.id}
              user={user}
              isSelected={user.id === selectedUser?.id}
              onPress={() => selectUser(user)}
            />
          ))}
          {haveMet(earlierMatches, pairing) && (
            <Tag label={pairing.playerBId ? 'Rematch' : 'Already had a bye'} color={colors.notice} />
          )}
        </Column>
      </Card>
    );
  }

  return (
    <>
      <FlashList data={tables} renderItem={renderTable} contentContainerStyle={styles.list} />
      <Footer>
        <Typography role="status" variant="captionStrong" color={colors.secondary} align="center">
          {selectedUser ? `Tap the player to swap with ${selectedUser.displayName}` : 'Tap two players to swap them'}
        </Typography>
        <Button label="Save pairings" variant="commit" isBusy={mutation.isPending} onPress={submitSeats} />
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  table: { marginBottom: spacing.md },
  seat: {
    ...surfaces.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
  },
  name: { flex: 1 },
});
