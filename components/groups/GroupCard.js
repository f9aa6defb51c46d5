import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { GROUP_KIND_DETAILS } from '../../constants/groupOptions';
import { gameTypeColors } from '../../styles/tokens';
import { formatCount, formatDistance, joinParts } from '../../utils/text';
import ListingCard, { LISTING_COVER_SIZE } from '../ui/ListingCard';
import GroupCover, { getMainGameType } from './GroupCover';
import { getGroupTag } from './groupLabels';

/** Shows the distance for a map pin or search result, otherwise the area. */
function GroupCard({ group }) {
  const navigation = useNavigation();
  const locationText =
    group.distanceKm === undefined ? group.areaName : formatDistance(group.distanceKm, { isApproximate: true });

  return (
    <ListingCard
      cover={<GroupCover group={group} size={LISTING_COVER_SIZE} />}
      overline={joinParts(GROUP_KIND_DETAILS[group.groupKind].label, locationText)}
      overlineColor={gameTypeColors[getMainGameType(group)].accent}
      title={group.name}
      detail={formatCount(group.memberCount, 'member')}
      tag={getGroupTag(group)}
      onPress={() => navigation.push('GroupPage', { groupId: group.id })}
    />
  );
}

export default memo(GroupCard);
