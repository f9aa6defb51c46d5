import BottomSheet, { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { PIN_KIND_OPTIONS } from '../../constants/mapFilters';
import useNow from '../../hooks/useNow';
import { colors, radii, spacing } from '../../styles/tokens';
import { getOptionLabel } from '../../utils/text';
import { formatStartDay } from '../../utils/timeFormats';
import Banner from '../ui/Banner';
import Button from '../ui/Button';
import IconButton from '../ui/IconButton';
import QueryBoundary from '../ui/QueryBoundary';
import QueryList, { insertHeadings } from '../ui/QueryList';
import Row from '../ui/Row';
import Typography from '../ui/Typography';
import NoPinsState from './NoPinsState';
import { PIN_KINDS } from './pinKinds';
import SheetHandle, { SheetSnapContext } from './SheetHandle';

const COLLAPSED_HEIGHT = 76;
const DEFAULT_SNAP_INDEX = 1;

/** Sessions and events by day, then stores, groups and players, which the server sends by kind and distance. */
function getRows(pins, now) {
  const listings = pins
    .filter((pin) => pin.startAt)
    .sort((first, second) => first.startAt.localeCompare(second.startAt));
  const others = Object.keys(PIN_KINDS).flatMap((kind) => pins.filter((pin) => pin.kind === kind && !pin.startAt));
  return insertHeadings([...listings, ...others], (pin) =>
    pin.startAt ? formatStartDay(pin, now).replace('Tonight', 'Today') : getOptionLabel(PIN_KIND_OPTIONS, pin.kind),
  );
}

function getTitle({ data, selectedPins, isAroundUser }) {
  if (selectedPins) {
    return `${selectedPins.length} at this spot`;
  }
  if (!data?.pins.length) {
    return isAroundUser ? 'Near you' : 'In this area';
  }
  return `${data.pins.length}${data.isTruncated ? '+' : ''} ${isAroundUser ? 'near you' : 'in this area'}`;
}

// The library's own background and handle are announced as sliders that cannot be adjusted.
function SheetBackground({ style }) {
  return <View style={[style, styles.background]} />;
}

/** The list that mirrors the pins. With `selectedPins` it is the chooser for pins that share one spot. */
export default function PinSheet({
  pinsQuery,
  selectedPins,
  onClearSelection,
  isAroundUser,
  defaultHeight,
  maxHeight,
  animatedPosition,
}) {
  const navigation = useNavigation();
  const now = useNow();
  const sheetRef = useRef(null);
  const [snapIndex, setSnapIndex] = useState(DEFAULT_SNAP_INDEX);
  const snapPoints = [COLLAPSED_HEIGHT, defaultHeight, maxHeight];
  const renderScrollComponent = useBottomSheetScrollableCreator();
  const { data } = pinsQuery;

  useEffect(() => {
    if (selectedPins) {
      sheetRef.current.snapToIndex(DEFAULT_SNAP_INDEX);
    }
  }, [selectedPins]);

  const snapControl = {
    snapIndex,
    maxSnapIndex: snapPoints.length - 1,
    snapToIndex: (index) => sheetRef.current.snapToIndex(index),
  };

  return (
    <SheetSnapContext value={snapControl}>
      <BottomSheet
        ref={sheetRef}
        index={DEFAULT_SNAP_INDEX}
        snapPoints={snapPoints}
        onChange={setSnapIndex}
        enableDynamicSizing={false}
        animateOnMount={false}
        animatedPosition={animatedPosition}
        // As one accessible element, the sheet would hide its rows from screen readers.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
      >
        <Row style={styles.header}>
          <Row style={styles.title}>
            <Typography role="heading" variant="heading" numberOfLines={1}>
              {getTitle({ data, selectedPins, isAroundUser })}
            </Typography>
            {data && !pinsQuery.isCurrent && pinsQuery.isFetching && (
              <ActivityIndicator aria-label="Searching" color={colors.link} />
            )}
          </Row>
          {selectedPins ? (
            <IconButton icon="close" label="Show all results" variant="filled" onPress={onClearSelection} />
          ) : (
            <Button
              isCompact
              icon="plus"
              label="Host"
              aria-label="Host a session"
              onPress={() => navigation.navigate('HostSession')}
              style={styles.host}
            />
          )}
        </Row>
        {data?.pins.length > 0 ? (
          <QueryList
            query={pinsQuery}
            getRows={({ pins }) => getRows(selectedPins ?? pins, now)}
            renderRow={(pin) => PIN_KINDS[pin.kind].renderCard(pin)}
            header={
              data.isTruncated && !selectedPins ? (
                <Banner icon="magnify-plus" message="Showing the nearest. Zoom in and search again for the rest." />
              ) : null
            }
            renderScrollComponent={renderScrollComponent}
            // Pulling down moves the sheet.
            refreshControl={undefined}
          />
        ) : (
          <View>
            <QueryBoundary query={pinsQuery} isCompact>
              {() => <NoPinsState />}
            </QueryBoundary>
          </View>
        )}
      </BottomSheet>
    </SheetSnapContext>
  );
}

const styles = StyleSheet.create({
  background: { backgroundColor: colors.page, borderRadius: radii.sheet, borderWidth: 1, borderColor: colors.border },
  header: { paddingHorizontal: spacing.lg },
  title: { flex: 1 },
  host: { borderRadius: radii.pill, paddingRight: spacing.lg },
});
