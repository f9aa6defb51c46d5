// Each list holds `ListRow` props. docs/privacy.md states the same facts for operators.

export const COMMUNITY_GUIDELINES = [
  {
    icon: 'handshake',
    title: 'Be good company',
    subtitle: 'Welcome new players. No harassment, hate, threats or unwanted sexual content.',
  },
  {
    icon: 'home-lock',
    title: 'Keep homes private',
    subtitle: 'Never pass on someone’s address, photos or messages without their say-so.',
  },
  {
    icon: 'shield-account',
    title: 'Meet safely',
    subtitle: 'Meet new people in a public place first, tell a friend where you are, and leave whenever you like.',
  },
  {
    icon: 'scale-balance',
    title: 'Play fair',
    subtitle: 'Record honest results, and give up your seat early if you can’t come.',
  },
  {
    icon: 'account-check',
    title: 'Be yourself',
    subtitle: 'No spam, scams or made-up listings, and no posing as another player or a store.',
  },
  {
    icon: 'flag',
    title: 'Speak up',
    subtitle: 'Report anything that breaks these guidelines. Moderators can hide content and suspend accounts.',
  },
];

export const STORED_DATA = [
  {
    icon: 'email-outline',
    title: 'Email address',
    subtitle: 'Used for sign-in codes. No player or moderator sees it.',
  },
  {
    icon: 'account',
    title: 'Profile, games and totals',
    subtitle: 'Seen by players you haven’t blocked. Notes on your games and your play history are yours alone.',
  },
  {
    icon: 'map-marker-radius',
    title: 'Location',
    subtitle:
      'Your home area is rounded to about 1 km. Players see where you are only if you share it, and never in the background.',
  },
  {
    icon: 'home-lock',
    title: 'Private addresses',
    subtitle: 'Seen only by players who are going. Everyone else sees an area about 1 km away.',
  },
  {
    icon: 'forum',
    title: 'Messages and photos',
    subtitle:
      'Seen by the people in the chat, and by moderators only if reported. They aren’t end-to-end encrypted. Photos lose their location data.',
  },
  {
    icon: 'flag',
    title: 'Reports and blocks',
    subtitle:
      'The other person is never told. A copy of reported content is kept until 90 days after the report closes.',
  },
];

export const DELETION_EFFECTS = [
  {
    icon: 'eraser',
    title: 'Your data is erased',
    subtitle: 'Email, profile, location, games, photos, messages and private addresses.',
  },
  {
    icon: 'calendar-remove',
    title: 'Your plans are cancelled',
    subtitle: 'Players in sessions you host are told. Your seats and entries go to others.',
  },
  {
    icon: 'store-remove',
    title: 'Your store and groups move on',
    subtitle: 'A store is removed and its events are cancelled. A group passes to its longest-standing member.',
  },
  {
    icon: 'trophy-outline',
    title: 'Past results stay',
    subtitle: 'You show as “Deleted player”, so other players keep their stats.',
  },
  {
    icon: 'flag',
    title: 'Reported content is kept for a while',
    subtitle: 'Moderators keep a copy until 90 days after the report closes.',
  },
];

export const DATA_CREDITS = [
  { icon: 'earth', title: 'Place names', subtitle: 'GeoNames (geonames.org), under the CC BY 4.0 licence' },
  { icon: 'format-font', title: 'Typeface', subtitle: 'Saira, under the SIL Open Font License' },
  { icon: 'shape', title: 'Icons', subtitle: 'Material Design Icons, under the Apache 2.0 licence' },
];
