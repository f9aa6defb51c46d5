import EmptyState from './EmptyState';
import Skeleton from './Skeleton';

/** A 404 outranks cached data, because the entity was hidden or deleted. */
export function hasContent(query) {
  return query.data !== undefined && query.error?.status !== 404;
}

/** Renders `children(data)`, or the state that explains why there is none: loading, offline, not available or failed. */
export default function QueryBoundary({ query, skeleton = <Skeleton />, notAvailableAction, isCompact, children }) {
  if (hasContent(query)) {
    return children(query.data);
  }
  if (query.error?.status === 404) {
    return (
      <EmptyState
        icon="eye-off"
        title="Not available"
        message="It may be private, or it may have been removed."
        action={notAvailableAction}
        isCompact={isCompact}
      />
    );
  }
  if (query.isPaused) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        title="No connection"
        message="This loads as soon as you’re back online."
        isCompact={isCompact}
      />
    );
  }
  if (query.isError) {
    return (
      <EmptyState
        icon="alert-circle"
        title="That didn’t load"
        message={query.error.message}
        action={{ label: 'Retry', onPress: () => query.refetch(), isBusy: query.isFetching }}
        isCompact={isCompact}
      />
    );
  }
  return skeleton;
}
