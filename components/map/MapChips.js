import { ScrollView, StyleSheet } from 'react-native';
import { GAME_TYPE_OPTIONS } from '../../constants/gameTypes';
import { DATE_PRESET_OPTIONS, PIN_KIND_OPTIONS } from '../../constants/mapFilters';
import { updateMapFilters, useMapStore } from '../../state/mapStore';
import { spacing } from '../../styles/tokens';
import { getOptionLabel } from '../../utils/text';
import { formatLocalDate } from '../../utils/timeFormats';
import ChipGroup from '../form/ChipGroup';
import Chip from '../ui/Chip';

function getDatesLabel({ preset, fromDate, toDate }) {
  if (preset === 'custom') {
    return [fromDate, toDate].sort().map(formatLocalDate).join(' – ');
  }
  return getOptionLabel(DATE_PRESET_OPTIONS, preset === 'any' ? 'week' : preset);
}

/** One-tap filters. Every active filter shows here, so that none hides results unseen. */
export default function MapChips() {
  const { kinds, gameTypes, dates } = useMapStore((state) => state.filters);
  const hasDates = dates.preset !== 'any';

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      <Chip
        icon="calendar"
        label={getDatesLabel(dates)}
        role="checkbox"
        aria-checked={hasDates}
        isSelected={hasDates}
        onPress={() => updateMapFilters({ dates: { preset: hasDates ? 'any' : 'week' } })}
      />
      {gameTypes.length > 0 && (
        <ChipGroup
          isMultiple
          label="Game type"
          options={GAME_TYPE_OPTIONS.filter((option) => gameTypes.includes(option.value))}
          value={gameTypes}
          onChange={(value) => updateMapFilters({ gameTypes: value })}
        />
      )}
      <ChipGroup
        isMultiple
        label="Show"
        options={PIN_KIND_OPTIONS}
        value={kinds}
        onChange={(value) => updateMapFilters({ kinds: value })}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0 },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
