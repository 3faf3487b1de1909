const sharedColors = {
  black: '#000000',
  white: '#FFFFFF',
  brand: '#FFCC00',
  onBrand: '#000000',
  live: '#D32F2F',
  onLive: '#FFFFFF',
  onCover: '#FFFFFF',
  coverScrim: 'rgba(0, 0, 0, 0.45)',
  coverPattern: 'rgba(255, 255, 255, 0.08)',
  bronze: '#CD7F42',
  floatingShadow: 'rgba(0, 0, 0, 0.22)',
  switchTrack: '#6B7280',
};

export const darkColors = {
  ...sharedColors,
  background: '#000000',
  card: '#111111',
  inset: '#1A1A1A',
  text: '#FFFFFF',
  textSecondary: '#A0AAB5',
  border: '#2B2B2B',
  track: '#2B2B2B',
  backdrop: 'rgba(0, 0, 0, 0.72)',
  brandText: '#FFCC00',
  brandTint: '#241D02',
  success: '#2ED573',
  successTint: '#132E1E',
  warning: '#FFA733',
  warningTint: '#33230E',
  error: '#FF6B60',
  errorTint: '#331614',
  skeleton: '#1A1A1A',
  skeletonHighlight: '#2B2B2B',
  chartBar: '#8A7110',
  connector: '#3D3D3D',
  gold: '#FFCC00',
  silver: '#B8C2CC',
};

export const lightColors = {
  ...sharedColors,
  background: '#FFFFFF',
  card: '#FFFFFF',
  inset: '#F5F7FA',
  text: '#111111',
  textSecondary: '#5F6368',
  border: '#E5E7EB',
  track: '#E5E7EB',
  backdrop: 'rgba(0, 0, 0, 0.4)',
  brandText: '#7A6200',
  brandTint: '#FFF7D6',
  success: '#137A3E',
  successTint: '#DFF8EA',
  warning: '#8F4F00',
  warningTint: '#FFF0DC',
  error: '#C62828',
  errorTint: '#FDECEB',
  skeleton: '#ECEFF3',
  skeletonHighlight: '#F9FAFB',
  chartBar: '#FFE680',
  connector: '#CDD2DA',
  gold: '#E6B400',
  silver: '#9AA5B1',
};

/** Each color has a contrast ratio of at least 4.5 against white text. */
export const avatarColors = [
  '#CC3569',
  '#7050EB',
  '#00807F',
  '#1F8047',
  '#1F6FD6',
  '#B35A00',
  '#A63BB8',
  '#566578',
];

export const coverGradients = {
  violet: ['#5B2BE0', '#E0527E'],
  teal: ['#0B6E75', '#2F7FF0'],
  amber: ['#B45309', '#E5A50A'],
  green: ['#14532D', '#2FA360'],
  crimson: ['#8E1230', '#F0642F'],
  blue: ['#1E2A8A', '#2F9BE0'],
  slate: ['#1F2937', '#64748B'],
  magenta: ['#701A75', '#DB2777'],
};

const TONE_COLOR_NAMES = {
  brand: { foreground: 'brandText', background: 'brandTint' },
  neutral: { foreground: 'textSecondary', background: 'inset' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  error: { foreground: 'error', background: 'errorTint' },
  live: { foreground: 'onLive', background: 'live' },
  cover: { foreground: 'onCover', background: 'coverScrim' },
};

/** Returns the keys of `colors` for the foreground and background of `tone`. */
export const getToneColorNames = (tone) => TONE_COLOR_NAMES[tone];

/** Returns the medal color for `rank` 1 to 3, and the secondary text color otherwise. */
export const getMedalColor = (colors, rank) =>
  [colors.gold, colors.silver, colors.bronze][rank - 1] ?? colors.textSecondary;

const HASH_MULTIPLIER = 31;
const HASH_MODULUS = 1000003;

/** Returns the same element of `list` for the same `key` string. */
export const pickByKey = (list, key) => {
  const hash = Array.from(key).reduce(
    (total, character) => (total * HASH_MULTIPLIER + character.codePointAt(0)) % HASH_MODULUS,
    0,
  );
  return list[hash % list.length];
};
