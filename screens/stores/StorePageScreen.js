import { View } from 'react-native';
import DetailLayout from '../../components/layout/DetailLayout';
import QueryScreen from '../../components/layout/QueryScreen';
import AddressRow from '../../components/listings/AddressRow';
import ShareButton from '../../components/listings/ShareButton';
import HoursRow from '../../components/stores/HoursRow';
import StoreActions from '../../components/stores/StoreActions';
import StoreListings from '../../components/stores/StoreListings';
import StoreMenu from '../../components/stores/StoreMenu';
import Column from '../../components/ui/Column';
import GameCover from '../../components/ui/GameCover';
import Icon from '../../components/ui/Icon';
import ListRow from '../../components/ui/ListRow';
import Row from '../../components/ui/Row';
import Tag from '../../components/ui/Tag';
import Typography from '../../components/ui/Typography';
import { GAME_TYPE_DETAILS } from '../../constants/gameTypes';
import useAreaCaption from '../../hooks/places/useAreaCaption';
import useStore from '../../hooks/stores/useStore';
import { colors, gameTypeColors } from '../../styles/tokens';
import { formatCount } from '../../utils/text';

function VerifiedBadge() {
  return (
    <View accessible role="img" aria-label="Verified store">
      <Icon name="check-decagram" size={24} color={colors.heading} />
    </View>
  );
}

function StoreSummary({ store }) {
  return (
    <Row isWrapping>
      {store.gameTypes.map((gameType) => (
        <Tag key={gameType} label={GAME_TYPE_DETAILS[gameType].shortLabel} color={gameTypeColors[gameType].accent} />
      ))}
      <Typography variant="caption" color={colors.secondary}>
        {formatCount(store.followerCount, 'follower')}
      </Typography>
    </Row>
  );
}

function StoreFacts({ store }) {
  const areaCaption = useAreaCaption(store);
  return (
    <Column gap="sm">
      <HoursRow store={store} />
      <AddressRow address={store.address} subtitle={areaCaption} />
      {Boolean(store.privatePhone) && (
        <ListRow icon="phone-lock" iconColor={colors.link} title={store.privatePhone} subtitle="Hidden from players" />
      )}
      {!store.verified && (
        <ListRow
          icon="shield-alert-outline"
          iconColor={colors.muted}
          title="Not verified yet"
          subtitle={`Tablemoot hasn’t confirmed ${store.isOwner ? 'that you run' : 'who runs'} this store`}
        />
      )}
    </Column>
  );
}

export default function StorePageScreen({ route }) {
  const storeQuery = useStore(route.params.storeId);

  return (
    <QueryScreen query={storeQuery} title="Store">
      {(store) => (
        <DetailLayout
          query={storeQuery}
          cover={<GameCover name={store.name} gameType="other" icon="storefront" />}
          title={store.name}
          titleAccessory={store.verified && <VerifiedBadge />}
          actions={
            <>
              <ShareButton text={`${store.name} on Tablemoot`} url={store.shareUrl} />
              <StoreMenu store={store} />
            </>
          }
        >
          <StoreSummary store={store} />
          <StoreActions store={store} />
          <StoreFacts store={store} />
          <StoreListings store={store} />
        </DetailLayout>
      )}
    </QueryScreen>
  );
}
