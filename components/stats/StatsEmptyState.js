import { useNavigation } from '@react-navigation/native';
import EmptyState from '../ui/EmptyState';

export default function StatsEmptyState({ range, onChangeRange }) {
  const navigation = useNavigation();
  const isAllTime = range.preset === 'allTime';
  return (
    <EmptyState
      icon="trophy"
      title={isAllTime ? 'No games yet' : 'No games in these dates'}
      message="Play and record a session to see stats."
      action={
        isAllTime
          ? { label: 'Host a session', onPress: () => navigation.push('HostSession') }
          : { label: 'Show all time', onPress: () => onChangeRange({ ...range, preset: 'allTime' }) }
      }
    />
  );
}
