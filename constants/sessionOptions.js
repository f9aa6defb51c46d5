export const VISIBILITY_OPTIONS = [
  { value: 'public', label: 'Public', icon: 'earth', description: 'Everyone sees it on the map' },
  { value: 'friends', label: 'Friends only', icon: 'account-multiple', description: 'Only your friends see it' },
  { value: 'private', label: 'Private', icon: 'lock', description: 'Only people you invite see it' },
];

export const PLACE_KIND_OPTIONS = [
  {
    value: 'store',
    label: 'A game store',
    icon: 'storefront',
    description: 'Anyone who sees the session sees the store',
  },
  {
    value: 'address',
    label: 'An address',
    icon: 'map-marker',
    description: 'Anyone who sees the session sees the address',
  },
  {
    value: 'private',
    label: 'Private – shown to attendees only',
    icon: 'home-lock',
    description: 'Others see a rough area, about 1 km off',
  },
];

export const CHANGE_SCOPE_OPTIONS = [
  { value: 'single', label: 'This one', icon: 'calendar', description: 'The other dates stay as they are' },
  {
    value: 'following',
    label: 'This and following',
    icon: 'calendar-multiple',
    description: 'Later dates change to match',
  },
];

export const EXPERIENCE_OPTIONS = [
  { value: 'any', label: 'Any level' },
  { value: 'beginners', label: 'Beginners welcome' },
  { value: 'experienced', label: 'Experienced' },
];
