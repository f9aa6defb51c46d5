import GroupAbout from '../../components/groups/GroupAbout';
import GroupActions from '../../components/groups/GroupActions';
import GroupCover, { getMainGameType } from '../../components/groups/GroupCover';
import { getMembershipTag } from '../../components/groups/groupLabels';
import GroupListings from '../../components/groups/GroupListings';
import GroupMenu from '../../components/groups/GroupMenu';
import MembersPreview from '../../components/groups/MembersPreview';
import RequestQueue from '../../components/groups/RequestQueue';
import DetailLayout from '../../components/layout/DetailLayout';
import QueryScreen from '../../components/layout/QueryScreen';
import ShareButton from '../../components/listings/ShareButton';
import Tag from '../../components/ui/Tag';
import { GROUP_KIND_DETAILS } from '../../constants/groupOptions';
import useGroup from '../../hooks/groups/useGroup';
import { gameTypeColors } from '../../styles/tokens';

function GroupTags({ group }) {
  const membershipTag = getMembershipTag(group);
  return (
    <>
      <Tag label={GROUP_KIND_DETAILS[group.kind].label} color={gameTypeColors[getMainGameType(group)].accent} />
      {membershipTag && <Tag {...membershipTag} />}
    </>
  );
}

export default function GroupPageScreen({ route }) {
  const groupQuery = useGroup(route.params.groupId);

  return (
    <QueryScreen query={groupQuery} title="Group">
      {(group) => (
        <DetailLayout
          query={groupQuery}
          cover={<GroupCover group={group} />}
          tags={<GroupTags group={group} />}
          title={group.name}
          actions={
            <>
              <ShareButton text={`Come and play with ${group.name} on Tablemoot`} url={group.shareUrl} />
              <GroupMenu group={group} />
            </>
          }
        >
          <GroupActions group={group} />
          {group.pendingRequestCount > 0 && <RequestQueue group={group} />}
          <GroupAbout group={group} />
          <MembersPreview group={group} />
          <GroupListings group={group} />
        </DetailLayout>
      )}
    </QueryScreen>
  );
}
