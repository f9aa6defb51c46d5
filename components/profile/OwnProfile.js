import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import useOwnCollection from '../../hooks/collection/useOwnCollection';
import useOwnProfile from '../../hooks/profile/useOwnProfile';
import useUserProfile from '../../hooks/profile/useUserProfile';
import { colors } from '../../styles/tokens';
import { listLatestItems } from '../../utils/collectionItems';
import ScrollContent from '../layout/ScrollContent';
import Card from '../ui/Card';
import ListRow from '../ui/ListRow';
import QueryBoundary from '../ui/QueryBoundary';
import Skeleton from '../ui/Skeleton';
import CollectionShelf from './CollectionShelf';
import ProfileHeader from './ProfileHeader';
import ProfileLinks from './ProfileLinks';
import TotalsStrip from './TotalsStrip';

function OwnShelf({ items, totalCount }) {
  const navigation = useNavigation();
  const latestItems = useMemo(() => listLatestItems(items), [items]);
  const openCollection = () => navigation.push('Collection');

  return (
    <CollectionShelf
      items={latestItems}
      totalCount={totalCount}
      onOpen={openCollection}
      emptyState={
        <Card>
          <ListRow
            icon="bookshelf"
            iconColor={colors.notice}
            title="Start your collection"
            subtitle="Add the games you own or play"
            onPress={openCollection}
          />
        </Card>
      }
    />
  );
}

export default function OwnProfile() {
  const accountQuery = useOwnProfile();
  const recordQuery = useUserProfile(accountQuery.data.id);
  const collectionQuery = useOwnCollection();
  const refetch = () => Promise.all([accountQuery, recordQuery, collectionQuery].map((query) => query.refetch()));
  // The whole collection includes queued edits. The profile's preview stands in until it loads.
  const shelfItems = collectionQuery.data?.items ?? recordQuery.data?.collectionPreview;
  const itemCount = collectionQuery.data?.items.length ?? recordQuery.data?.collectionCount;

  return (
    <ScrollContent query={{ refetch }}>
      <ProfileHeader user={accountQuery.data} />
      <QueryBoundary query={recordQuery} isCompact skeleton={<Skeleton heights={[72, 110]} isPadded={false} />}>
        {(record) => <TotalsStrip totals={record.stats} />}
      </QueryBoundary>
      {shelfItems && <OwnShelf items={shelfItems} totalCount={itemCount} />}
      <ProfileLinks account={accountQuery.data} record={recordQuery.data} />
    </ScrollContent>
  );
}
