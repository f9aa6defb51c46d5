import { StyleSheet } from 'react-native';
import useNow from '../../hooks/useNow';
import useViewerId from '../../hooks/useViewerId';
import { colors } from '../../styles/tokens';
import CollapsedList from '../listings/CollapsedList';
import Card from '../ui/Card';
import Column from '../ui/Column';
import Row from '../ui/Row';
import Tag from '../ui/Tag';
import Typography from '../ui/Typography';
import UserRow from '../ui/UserRow';
import DisputeList from './DisputeList';
import ReopenResultsButton from './ReopenResultsButton';
import { formatAttendeeName, formatResultsDeadline, RESULT_TAGS } from './resultLabels';

const COLLAPSED_ROW_COUNT = 8;
const RESULT_ORDER = ['win', 'draw', 'loss', 'unranked', null];

function compareByResult(first, second) {
  return RESULT_ORDER.indexOf(first.result) - RESULT_ORDER.indexOf(second.result);
}

function getStatusTag({ isDisputed, status }) {
  if (isDisputed) {
    return { label: 'Disputed', color: colors.danger };
  }
  return status === 'final' ? { label: 'Final', color: colors.success } : { label: 'Not final yet' };
}

function getStatusText({ resultsDeadlineAt, attendees }, now) {
  if (!resultsDeadlineAt) {
    return 'These results count in everyone’s stats.';
  }
  const outstandingCount = attendees.filter(({ isOutstanding }) => isOutstanding).length;
  const confirmers = outstandingCount === 1 ? '1 more player confirms' : `${outstandingCount} more players confirm`;
  return `${formatResultsDeadline(resultsDeadlineAt, now)}, or when ${confirmers}.`;
}

function getConfirmationText({ isOutstanding, confirmed }) {
  if (isOutstanding) {
    return 'Yet to confirm';
  }
  return confirmed ? 'Confirmed' : null;
}

/** Saved results, with the deadline and who is yet to confirm. */
export default function ResultsCard({ session }) {
  const now = useNow();
  const viewerId = useViewerId();
  const isViewer = ({ user }) => user.id === viewerId;
  // The viewer's row comes first, so that collapsing never hides the result that they confirm.
  const attendees = [
    ...session.attendees.filter(isViewer),
    ...session.attendees.filter((attendee) => !isViewer(attendee)).sort(compareByResult),
  ];

  return (
    <Card>
      <Column gap="xs">
        <Row style={styles.header}>
          <Typography role="heading" variant="subheading">
            Results
          </Typography>
          <Tag {...getStatusTag(session)} />
        </Row>
        <Typography variant="caption" color={colors.secondary}>
          {getStatusText(session, now)}
        </Typography>
      </Column>
      <DisputeList session={session} />
      <CollapsedList
        items={attendees}
        collapsedCount={COLLAPSED_ROW_COUNT}
        renderItem={(attendee) => (
          <UserRow
            key={attendee.user.id}
            user={attendee.user}
            title={formatAttendeeName(attendee.user, isViewer(attendee))}
            subtitle={getConfirmationText(attendee)}
            trailing={<Tag {...RESULT_TAGS[attendee.result ?? 'noShow']} />}
          />
        )}
      />
      {session.isHost && session.canDisputeResults && !session.isDisputed && <ReopenResultsButton session={session} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { justifyContent: 'space-between' },
});
