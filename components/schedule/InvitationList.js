import { StyleSheet } from 'react-native';
import useSchedule from '../../hooks/schedule/useSchedule';
import { colors, radii, spacing } from '../../styles/tokens';
import JoinButton from '../sessions/JoinButton';
import LeaveButton from '../sessions/LeaveButton';
import SessionCard from '../sessions/SessionCard';
import Column from '../ui/Column';
import EmptyState from '../ui/EmptyState';
import QueryList from '../ui/QueryList';
import Row from '../ui/Row';
import Typography from '../ui/Typography';

function InvitationCard({ session }) {
  const host = session.attendeePreview.find(({ id }) => id === session.hostUserId);
  return (
    <Column style={styles.card}>
      {host && (
        <Typography variant="captionStrong" color={colors.secondary} numberOfLines={1} style={styles.inviter}>
          {host.displayName} invited you
        </Typography>
      )}
      <SessionCard session={session} />
      {/* The key discards the buttons' mutation state when the list recycles this row. */}
      <Row key={session.id} isWrapping style={styles.actions}>
        <LeaveButton session={session} isCompact style={styles.button} />
        <JoinButton session={session} isCompact style={styles.button} />
      </Row>
    </Column>
  );
}

export default function InvitationList() {
  return (
    <QueryList
      query={useSchedule('invites')}
      renderRow={(session) => <InvitationCard session={session} />}
      emptyState={
        <EmptyState icon="email-open" title="No invites" message="When a host invites you, you can answer here." />
      }
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, backgroundColor: colors.inset },
  inviter: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  actions: { padding: spacing.md - 2 },
  button: { flexGrow: 1 },
});
