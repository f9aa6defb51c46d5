export const VISIBILITY_OPTIONS = [
  { value: 'public', label: 'Public', icon: 'earth', description: 'Everyone sees it on the map' },
  { value: 'friends', label: 'Friends only', icon: 'account-multiple', description: 'Only your friends see it' },
  { value: 'private', label: 'Private', icon: 'lock', description: 'Only people you invite see it' },
];

export const PLACE_KIND_OPTIONS = [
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

export const EXPERIENCE_OPTIONS = [
  { value: 'any', label: 'Any level' },
  { value: 'beginners', label: 'Beginners welcome' },
  { value: 'experienced', label: 'Experienced' },
];
