import CreateGroupButton from '../../components/groups/CreateGroupButton';
import GroupCard from '../../components/groups/GroupCard';
import Screen from '../../components/layout/Screen';
import StoreCard from '../../components/stores/StoreCard';
import EmptyState from '../../components/ui/EmptyState';
import QueryList, { insertHeadings } from '../../components/ui/QueryList';
import useCommunities from '../../hooks/groups/useCommunities';

function getGroupHeading({ viewerState, viewerRole }) {
  if (viewerState === 'requested') {
    return 'Waiting for approval';
  }
  return viewerRole === 'organiser' ? 'You organise' : 'You’ve joined';
}

function buildRows({ store, groups, followedStores }) {
  const ownStores = store ? [store] : [];
  const otherStores = followedStores.filter(({ id }) => id !== store?.id);

  return insertHeadings([...ownStores, ...groups, ...otherStores], (community) => {
    if (community.kind === 'group') {
      return getGroupHeading(community);
    }
    return community === store ? 'Your store' : 'Stores you follow';
  });
}

function renderCommunity(community) {
  return community.kind === 'group' ? <GroupCard group={community} /> : <StoreCard store={community} />;
}

export default function CommunitiesScreen({ navigation }) {
  return (
    <Screen title="Groups and stores" actions={<CreateGroupButton />}>
      <QueryList
        query={useCommunities()}
        getRows={buildRows}
        renderRow={renderCommunity}
        emptyState={
          <EmptyState
            icon="account-group"
            title="Find your people"
            message="The groups you join and the stores you follow show up here."
            action={{
              label: 'Find a group',
              onPress: () => navigation.popTo('Tabs', { screen: 'Discover', params: { kind: 'group' } }),
            }}
            secondaryAction={{ label: 'Create a group', onPress: () => navigation.navigate('CreateGroup') }}
          />
        }
      />
    </Screen>
  );
}
