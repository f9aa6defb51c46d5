export const GROUP_KIND_DETAILS = {
  group: { label: 'Group', icon: 'account-group', description: 'People who get together to play' },
  club: { label: 'Club', icon: 'shield-crown', description: 'An organised club with regular meetings' },
};

export const GROUP_KIND_OPTIONS = Object.entries(GROUP_KIND_DETAILS).map(([value, details]) => ({ value, ...details }));

export const JOIN_POLICY_OPTIONS = [
  { value: 'open', label: 'Open to all', icon: 'door-open', description: 'Anyone can join and see who’s in it' },
  {
    value: 'approval',
    label: 'By approval',
    icon: 'account-check',
    description: 'Players ask to join, and an organiser decides',
  },
];
