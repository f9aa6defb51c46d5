import { useNavigation } from '@react-navigation/native';
import QueryBoundary, { hasContent } from '../ui/QueryBoundary';
import Skeleton from '../ui/Skeleton';
import Screen from './Screen';

const DETAIL_SKELETON_HEIGHTS = [170, 48, 48, 160];

/** For a screen whose header depends on its data: `children(data)` renders the whole screen once there is some. */
export default function QueryScreen({ query, title, children }) {
  const navigation = useNavigation();
  if (hasContent(query)) {
    return children(query.data);
  }
  return (
    <Screen title={title} offlineMessage="You're offline">
      <QueryBoundary
        query={query}
        notAvailableAction={{ label: 'Go back', onPress: () => navigation.goBack() }}
        skeleton={<Skeleton heights={DETAIL_SKELETON_HEIGHTS} />}
      />
    </Screen>
  );
}
