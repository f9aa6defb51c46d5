/** Repeating tiles for game covers. `path` is drawn once per `width` × `height` tile. */
const PATTERNS = {
  hexagons: { width: 28, height: 48, path: 'M14 0V8L0 16V32L14 40V48M14 8L28 16V32L14 40', isFilled: false },
  squares: { width: 40, height: 40, path: 'M0 0H20V20H0ZM20 20H40V40H20Z', isFilled: true },
  cards: { width: 36, height: 44, path: 'M10 4L30 9L23 39L3 34Z', isFilled: true },
  diamonds: { width: 28, height: 40, path: 'M14 0L28 20L14 40L0 20Z', isFilled: true },
  grid: { width: 22, height: 22, path: 'M0 1H22M1 0V22', isFilled: false },
  facets: { width: 36, height: 62, path: 'M18 0L36 31H0ZM0 31L18 62H0ZM36 31V62H18Z', isFilled: true },
  pips: { width: 32, height: 32, path: 'M4 8a4 4 0 108 0a4 4 0 10-8 0M20 24a4 4 0 108 0a4 4 0 10-8 0', isFilled: true },
};

export const COVER_ART = {
  board: {
    patterns: [PATTERNS.hexagons, PATTERNS.squares],
    glyphs: ['chess-pawn', 'chess-rook', 'chess-knight', 'hexagon-multiple', 'castle', 'puzzle', 'chess-queen'],
  },
  card: {
    patterns: [PATTERNS.cards, PATTERNS.diamonds],
    glyphs: ['cards-playing', 'cards', 'cards-spade', 'cards-playing-diamond-multiple', 'cards-club'],
  },
  miniature: {
    patterns: [PATTERNS.grid, PATTERNS.hexagons],
    glyphs: ['shield-sword', 'sword-cross', 'axe-battle', 'tank', 'robot-angry'],
  },
  roleplaying: {
    patterns: [PATTERNS.facets, PATTERNS.diamonds],
    glyphs: ['dice-d20', 'wizard-hat', 'dice-d12', 'book-open-page-variant', 'script-text'],
  },
  other: {
    patterns: [PATTERNS.pips, PATTERNS.facets],
    glyphs: ['dice-multiple', 'dice-5', 'bullseye-arrow', 'poker-chip', 'billiards-rack'],
  },
};
