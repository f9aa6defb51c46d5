export const LOCATION_SHARING_OPTIONS = [
  { value: 'off', label: 'Off', icon: 'eye-off', description: 'You never appear on the map' },
  {
    value: 'approximate',
    label: 'Approximate',
    icon: 'map-marker-radius',
    description: 'Players see you to about 1 km',
  },
  {
    value: 'exact',
    label: 'Exact',
    icon: 'crosshairs-gps',
    description: 'Players see where you last opened the app, for 24 hours',
  },
];
