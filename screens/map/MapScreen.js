import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import MapBanner from '../../components/map/MapBanner';
import MapChips from '../../components/map/MapChips';
import MapSearchBar from '../../components/map/MapSearchBar';
import PinMap from '../../components/map/PinMap';
import PinSheet from '../../components/map/PinSheet';
import RecentreButton from '../../components/map/RecentreButton';
import SearchAreaButton from '../../components/map/SearchAreaButton';
import Column from '../../components/ui/Column';
import useMapSearch from '../../hooks/map/useMapSearch';
import usePositionReporting from '../../hooks/map/usePositionReporting';
import { setMapArea } from '../../state/mapStore';
import { colors, spacing, withOpacity } from '../../styles/tokens';
import { getVisibleArea } from '../../utils/mapRegions';

const CONTROLS_HEIGHT = 112;
const DEFAULT_SHEET_FRACTION = 0.42;
const TOP_FADE = [withOpacity(colors.page, 0.9), withOpacity(colors.page, 0)];
const NO_PINS = [];

export default function MapScreen() {
  const insets = useSafeAreaInsets();
  const windowSize = useWindowDimensions();
  const [{ width, height }, setSize] = useState(windowSize);
  const sheetPosition = useSharedValue(0);
  const { pinsQuery, focus, areaName, isAroundUser, userPosition, recentre } = useMapSearch();
  // Each remembers the search that it belongs to, and lapses with it.
  const [move, setMove] = useState(null);
  const [selection, setSelection] = useState(null);
  usePositionReporting();

  const pins = pinsQuery.data?.pins ?? NO_PINS;
  const view = {
    width,
    height,
    coveredTop: insets.top + CONTROLS_HEIGHT,
    coveredBottom: height * DEFAULT_SHEET_FRACTION,
  };

  function searchVisibleArea() {
    setMapArea({ name: 'This area', ...getVisibleArea(move.region, view) });
    setMove(null);
  }

  return (
    <View style={styles.screen} onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setSize(layout)}>
      <PinMap
        pins={pins}
        focus={focus}
        view={view}
        userPosition={userPosition}
        onMove={(region) => setMove({ region, focusKey: focus.key })}
        onSelectPins={(selectedPins) => setSelection({ selectedPins, pins })}
      />
      <LinearGradient colors={TOP_FADE} style={[styles.fade, { height: view.coveredTop + spacing.xl }]} />
      <Column gap="sm" style={[styles.controls, { top: insets.top + spacing.md }]}>
        <MapSearchBar areaName={areaName} />
        <MapChips />
        <Column gap="sm" style={styles.notices}>
          <MapBanner pinsQuery={pinsQuery} isAroundUser={isAroundUser} />
          {move && move.focusKey === focus.key && <SearchAreaButton onPress={searchVisibleArea} />}
        </Column>
      </Column>
      <RecentreButton sheetPosition={sheetPosition} minTop={height - view.coveredBottom} onPress={recentre} />
      <PinSheet
        pinsQuery={pinsQuery}
        selectedPins={selection?.pins === pins ? selection.selectedPins : null}
        onClearSelection={() => setSelection(null)}
        isAroundUser={isAroundUser}
        defaultHeight={view.coveredBottom}
        maxHeight={height - view.coveredTop}
        animatedPosition={sheetPosition}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  fade: { pointerEvents: 'none' },
  controls: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
  notices: { paddingHorizontal: spacing.lg, pointerEvents: 'box-none' },
});
