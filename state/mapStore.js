import { DEFAULT_RADIUS_KM } from '@tablemoot/schemas/map';
import { create } from 'zustand';

/** An empty list means all. `dates` is `{preset}`, or `{preset: 'custom', fromDate, toDate}`. */
export const DEFAULT_MAP_FILTERS = { kinds: [], gameTypes: [], dates: { preset: 'any' }, radiusKm: DEFAULT_RADIUS_KM };

/** `area` is `{name, centre}` for a place, `{name, box}` for "Search this area", or null for around the user. */
export const useMapStore = create(() => ({ filters: DEFAULT_MAP_FILTERS, area: null }));

export function setMapArea(area) {
  useMapStore.setState({ area });
}

/** A new radius turns a searched box back into a circle. */
export function updateMapFilters(changes) {
  useMapStore.setState(({ filters, area }) => {
    const isRadiusChanged = changes.radiusKm !== undefined && changes.radiusKm !== filters.radiusKm;
    return { filters: { ...filters, ...changes }, area: area && isRadiusChanged ? { ...area, box: undefined } : area };
  });
}

export function resetMapStore() {
  useMapStore.setState(useMapStore.getInitialState());
}
