import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import useSchedule from '../../hooks/schedule/useSchedule';
import EmptyState from '../ui/EmptyState';
import QueryList, { insertHeadings } from '../ui/QueryList';
import ScheduleCard from './ScheduleCard';

function formatMonth({ startLocal }) {
  return format(parseISO(startLocal), 'MMMM yyyy');
}

export default function PastList() {
  const navigation = useNavigation();
  return (
    <QueryList
      query={useSchedule('past')}
      getRows={({ items }) => insertHeadings(items, formatMonth)}
      renderRow={(listing) => <ScheduleCard listing={listing} />}
      emptyState={
        <EmptyState
          icon="history"
          title="No games played yet"
          message="The sessions and events you go to stay here, with their results."
          action={{ label: 'Find a game', onPress: () => navigation.navigate('Map') }}
        />
      }
    />
  );
}
