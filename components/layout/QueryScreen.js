import QueryBoundary, { hasContent } from '../ui/QueryBoundary';
import Skeleton from '../ui/Skeleton';
import Screen from './Screen';

const DETAIL_SKELETON_HEIGHTS = [170, 48, 48, 160];

/** For a screen whose header depends on its data: `children(data)` renders the whole screen once there is some. */
export default function QueryScreen({ query, title, children }) {
  if (hasContent(query)) {
    return children(query.data);
  }
  return (
    <Screen title={title}>
      <QueryBoundary query={query} skeleton={<Skeleton heights={DETAIL_SKELETON_HEIGHTS} />} />
    </Screen>
  );
}
