export const GAME_TYPE_DETAILS = {
  board: { label: 'Board game', shortLabel: 'Board', icon: 'chess-pawn' },
  card: { label: 'Card game', shortLabel: 'Card', icon: 'cards-playing' },
  miniature: { label: 'Miniatures', shortLabel: 'Miniature', icon: 'shield-sword' },
  roleplaying: { label: 'Role-playing', shortLabel: 'Role-playing', icon: 'dice-d20' },
  other: { label: 'Other game', shortLabel: 'Other', icon: 'dice-multiple' },
};

export const GAME_TYPE_OPTIONS = Object.entries(GAME_TYPE_DETAILS).map(([value, { shortLabel, icon }]) => ({
  value,
  label: shortLabel,
  icon,
}));
