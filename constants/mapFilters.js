export const PIN_KIND_OPTIONS = [
  { value: 'session', label: 'Sessions' },
  { value: 'event', label: 'Events' },
  { value: 'store', label: 'Stores' },
  { value: 'group', label: 'Groups and clubs' },
  { value: 'player', label: 'Players' },
];

export const DATE_PRESET_OPTIONS = [
  { value: 'any', label: 'Any time' },
  { value: 'today', label: 'Today' },
  { value: 'week', label: 'This week' },
  { value: 'weekend', label: 'This weekend' },
  { value: 'custom', label: 'Choose dates' },
];
