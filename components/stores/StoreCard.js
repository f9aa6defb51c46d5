import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { colors } from '../../styles/tokens';
import { describeOpenStatus } from '../../utils/openingHours';
import { formatDistance, joinParts } from '../../utils/text';
import GameCover from '../ui/GameCover';
import ListingCard, { LISTING_COVER_SIZE } from '../ui/ListingCard';

/** Shows the distance for a map pin, otherwise the area. */
function StoreCard({ store }) {
  const navigation = useNavigation();
  const { label, detail } = describeOpenStatus(store);

  return (
    <ListingCard
      cover={<GameCover name={store.name} gameType="other" icon="storefront" size={LISTING_COVER_SIZE} />}
      overline={joinParts('Store', store.distanceKm === undefined ? store.areaName : formatDistance(store.distanceKm))}
      overlineColor={colors.info}
      title={store.name}
      detail={store.address.split(',')[0]}
      tag={store.isOpenNow ? { label: `${label} ${detail}`, color: colors.success } : { label }}
      onPress={() => navigation.push('StorePage', { storeId: store.id })}
    />
  );
}

export default memo(StoreCard);
