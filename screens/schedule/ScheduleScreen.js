import { useState } from 'react';
import { StyleSheet } from 'react-native';
import TabScreen from '../../components/layout/TabScreen';
import CreateMenu from '../../components/schedule/CreateMenu';
import InvitationList from '../../components/schedule/InvitationList';
import PastList from '../../components/schedule/PastList';
import UpcomingList from '../../components/schedule/UpcomingList';
import SegmentedControl from '../../components/ui/SegmentedControl';
import useSchedule from '../../hooks/schedule/useSchedule';
import { spacing } from '../../styles/tokens';

const LISTS_BY_VIEW = { upcoming: UpcomingList, invites: InvitationList, past: PastList };

function formatInvitesLabel({ data, hasNextPage }) {
  const inviteCount = data?.items.length ?? 0;
  return inviteCount > 0 ? `Invites · ${inviteCount}${hasNextPage ? '+' : ''}` : 'Invites';
}

export default function ScheduleScreen() {
  const [view, setView] = useState('upcoming');
  const invitesQuery = useSchedule('invites');
  const List = LISTS_BY_VIEW[view];
  const options = [
    { value: 'upcoming', label: 'Upcoming' },
    { value: 'invites', label: formatInvitesLabel(invitesQuery) },
    { value: 'past', label: 'Past' },
  ];

  return (
    <TabScreen title="Plans" createButton={<CreateMenu />}>
      <SegmentedControl options={options} value={view} onChange={setView} style={styles.views} />
      <List />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  views: { marginHorizontal: spacing.lg, marginVertical: spacing.xs },
});
