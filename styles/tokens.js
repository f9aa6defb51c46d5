/** Appends an alpha channel to a `#RRGGBB` colour. */
export function withOpacity(color, opacity) {
  const alpha = Math.round(opacity * 255);
  return color + alpha.toString(16).padStart(2, '0');
}

export const colors = {
  page: '#0B0E1E',
  bar: '#0B1224',
  card: '#151D36',
  inset: '#121B33',
  raised: '#232C4A',
  track: '#3A4568',
  headerGlow: '#1A2744',
  border: withOpacity('#FFFFFF', 0.06),
  emphasisedBorder: withOpacity('#7B61FF', 0.28),
  backdrop: withOpacity('#050510', 0.78),

  text: '#FFFFFF',
  secondary: '#B8C5D9',
  muted: '#9AA9C2',

  primary: '#6B4EF0',
  accent: '#7B61FF',
  selected: '#5B39A8',
  link: '#A794FF',
  commit: '#00B368',
  success: '#34D399',
  heading: '#4FD1C5',
  notice: '#FBBF24',
  danger: '#F87171',
  badge: '#DC2626',
  info: '#60A5FA',
  pink: '#F472B6',
};

export const avatarColors = ['#B45309', '#BE185D', '#0F766E', '#5B39A8', '#1D4ED8', '#4D7C0F', '#A21CAF', '#0E7490'];

/** Each game type's accent, and the gradients of its family. */
export const gameTypeColors = {
  board: {
    accent: colors.notice,
    gradients: [
      ['#B45309', '#3B1D06'],
      ['#C2410C', '#3A1206'],
      ['#A16207', '#33230A'],
      ['#9A3412', '#2B1408'],
    ],
  },
  card: {
    accent: colors.pink,
    gradients: [
      ['#BE185D', '#3A0A25'],
      ['#A21CAF', '#320A38'],
      ['#BE123C', '#380814'],
    ],
  },
  miniature: {
    accent: colors.heading,
    gradients: [
      ['#0F766E', '#062A2B'],
      ['#047857', '#05281E'],
      ['#0E7490', '#072733'],
    ],
  },
  roleplaying: {
    accent: colors.link,
    gradients: [
      ['#5B39A8', '#1C1145'],
      ['#4338CA', '#17143F'],
      ['#7E22CE', '#270B42'],
    ],
  },
  other: {
    accent: colors.info,
    gradients: [
      ['#1D4ED8', '#0B1B47'],
      ['#0369A1', '#07243A'],
      ['#3730A3', '#12123A'],
    ],
  },
};

const fonts = {
  regular: 'Saira_400Regular',
  medium: 'Saira_500Medium',
  semibold: 'Saira_600SemiBold',
  bold: 'Saira_700Bold',
};

export const textStyles = {
  hero: { fontFamily: fonts.bold, fontSize: 32, lineHeight: 40 },
  title: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 32 },
  heading: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 28 },
  subheading: { fontFamily: fonts.semibold, fontSize: 17, lineHeight: 24 },
  button: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 19 },
  captionStrong: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 19 },
  overline: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 18, letterSpacing: 0.6, textTransform: 'uppercase' },
  tag: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
  tab: { fontFamily: fonts.medium, fontSize: 11, lineHeight: 16 },
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radii = { tag: 8, control: 14, card: 18, sheet: 22, pill: 999 };
export const sizes = { touchTarget: 44, control: 54 };

export const surfaces = {
  card: { backgroundColor: colors.card, borderRadius: radii.card, borderWidth: 1, borderColor: colors.border },
  control: { backgroundColor: colors.inset, borderRadius: radii.control, borderWidth: 1, borderColor: colors.raised },
};
