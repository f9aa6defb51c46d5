import { useState } from 'react';
import { RefreshControl } from 'react-native';
import useIsOnline from '../../hooks/useIsOnline';
import { colors } from '../../styles/tokens';

/** Pull to refresh for `query`. It spins only for a pull, never for a background refetch. */
export default function QueryRefreshControl({ query, ...controlProps }) {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const isOnline = useIsOnline();

  async function refreshQuery() {
    setIsRefreshing(true);
    await query.refetch();
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing && isOnline}
      onRefresh={refreshQuery}
      tintColor={colors.link}
      colors={[colors.link]}
      progressBackgroundColor={colors.card}
      {...controlProps}
    />
  );
}
