export const LIGHT_PALETTE = {
  page: '#EFF6E0',
  card: '#F7FAEF',
  nested: '#E9F0DA',
  soft: '#DCE7D2',
  cardOutline: '#DCE3D1',
  controlOutline: '#6B7C66',
  text: '#1C2A1E',
  quiet: '#3A4839',
  spruce: '#28502E',
  onSpruce: '#FFFFFF',
  olive: '#3D5B25',
  onOlive: '#FFFFFF',
  amber: '#5A3F10',
  amberFill: '#F3E3C3',
  red: '#7F211B',
  water: '#0EA5E9',
  summaryFrom: '#28502E',
  summaryTo: '#152A18',
  summaryInset: '#1B3620',
  summaryAccent: '#D6EBBF',
  onSummary: '#F7FAEF',
  scrim: 'rgba(6, 16, 10, 0.6)',
};
export type Palette = typeof LIGHT_PALETTE;
export type ColorName = keyof Palette;

export const DARK_PALETTE: Palette = {
  ...LIGHT_PALETTE,
  page: '#011627',
  card: '#0F1B17',
  nested: '#152520',
  soft: '#25352A',
  cardOutline: '#22322C',
  controlOutline: '#6F8573',
  text: '#EFF6E0',
  quiet: '#B5C7B6',
  spruce: '#B3C8B5',
  onSpruce: '#12200F',
  olive: '#A3C28E',
  onOlive: '#12200F',
  amber: '#DDBF90',
  amberFill: '#2B2210',
  red: '#F5B3AD',
  water: '#38BDF8',
  summaryTo: '#011A0F',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

export const SPACE = { tiny: 4, small: 8, medium: 12, large: 16, wide: 24, huge: 32 };
export type SpaceName = keyof typeof SPACE;

export const CORNER = { card: 22, control: 14, round: 999 };

export const LEAST_TARGET = 48;
export const READING_WIDTH = 640;

export const TYPEFACE = {
  text: 'Inter_400Regular',
  strong: 'Inter_600SemiBold',
  display: 'SpaceGrotesk_700Bold',
};

export const TYPE_SIZE = { figure: 44, title: 28, heading: 24, body: 20, small: 18 };
export type TypeVariant = keyof typeof TYPE_SIZE;
