export type Tone = 'primary' | 'success' | 'warning' | 'danger' | 'accent' | 'neutral';

/** `text` has a contrast of at least 4.5:1 on `tint` and on a card. `solid` is for graphics. */
export type ToneColors = { text: string; tint: string; solid: string };

/** The colours of the logo and the illustrations, which are equal in both schemes. */
export const brandColors = {
  blue: '#0065F4',
  blueDark: '#0851C5',
  blueDeep: '#0D479B',
  blueLight: '#3996FF',
  bluePale: '#70B4FF',
  navy: '#0A2A5E',
  sky: '#0A3D93',
  roof: '#07224D',
  window: '#D6EBFF',
  yellow: '#FACC15',
  green: '#00A63E',
  red: '#B91C1C',
  white: '#FFFFFF',
};

/** Backgrounds for white initials. */
export const avatarColors = ['#0065F4', '#4F39F6', '#007A2D', '#9B4E03', '#0E7490', '#A21CAF'];

export const lightColors = {
  page: '#FFFFFF',
  card: '#FFFFFF',
  field: '#F6F6F6',
  border: '#E7E7E7',
  fieldBorder: '#D1D1D1',
  text: '#252525',
  secondary: '#5D5D5D',
  muted: '#6D6D6D',
  primary: '#0065F4',
  primaryPressed: '#0851C5',
  onPrimary: '#FFFFFF',
  header: '#0065F4',
  onHeader: '#FFFFFF',
  pinned: '#FFFBEB',
  pinnedBorder: '#FDE68A',
  unread: '#F5FAFF',
  unreadBorder: '#D6EBFF',
  urgentBorder: '#FCA5A5',
  backdrop: '#00000080',
  photoBackdrop: '#000000',
};

export type Colors = typeof lightColors;

export const darkColors: Colors = {
  page: '#121212',
  card: '#1E1E1E',
  field: '#282828',
  border: '#333333',
  fieldBorder: '#4A4A4A',
  text: '#F3F3F3',
  secondary: '#C4C4C4',
  muted: '#A8A8A8',
  primary: '#3996FF',
  primaryPressed: '#70B4FF',
  onPrimary: '#04172F',
  header: '#0D479B',
  onHeader: '#FFFFFF',
  pinned: '#2A2410',
  pinnedBorder: '#6B5715',
  unread: '#15212F',
  unreadBorder: '#24405F',
  urgentBorder: '#8F3A3A',
  backdrop: '#000000B3',
  photoBackdrop: '#000000',
};

export const lightTones: Record<Tone, ToneColors> = {
  primary: { text: '#0851C5', tint: '#EDF8FF', solid: '#70B4FF' },
  success: { text: '#007A2D', tint: '#E8F9EE', solid: '#00A63E' },
  warning: { text: '#9B4E03', tint: '#FFF4E6', solid: '#E17100' },
  danger: { text: '#82181A', tint: '#FDEDED', solid: '#DC2626' },
  accent: { text: '#4F39F6', tint: '#F1EFFF', solid: '#4F39F6' },
  neutral: { text: '#5D5D5D', tint: '#F0F0F0', solid: '#B0B0B0' },
};

export const darkTones: Record<Tone, ToneColors> = {
  primary: { text: '#8CC2FF', tint: '#12263F', solid: '#3996FF' },
  success: { text: '#6EDC96', tint: '#12301D', solid: '#22B455' },
  warning: { text: '#FFBE70', tint: '#38260F', solid: '#F08C1A' },
  danger: { text: '#FFA3A3', tint: '#3D1A1A', solid: '#F05252' },
  accent: { text: '#BDB4FF', tint: '#26214A', solid: '#8878FF' },
  neutral: { text: '#C4C4C4', tint: '#2E2E2E', solid: '#6D6D6D' },
};
