const ink = '#252233';
const mint = '#A0F5A0';
const white = '#FFFFFF';

export const lightColors = {
  background: '#F6F7F8',
  surface: white,
  /** Dialogs and menus, which must stand out from the cards beneath them. */
  raisedSurface: white,
  text: ink,
  secondaryText: '#666B74',
  separator: '#E5E5EA',
  inputBorder: '#D9D9E0',
  chip: '#EEF1F2',
  selectedRow: '#F0EFFC',
  primary: ink,
  onPrimary: white,
  focusRing: '#5B4FD6',
  hover: 'rgba(37, 34, 51, 0.04)',
  switchTrack: '#10B981',
  gradientChip: 'rgba(255, 255, 255, 0.55)',
  gradientSecondaryText: '#454A59',
  toast: ink,
  toastText: white,
  toastSuccess: '#53EFAE',
  toastError: '#FCA1A2',
  scrim: 'rgba(20, 18, 28, 0.45)',
  /** The dark tile behind the app mark and dates. */
  brandTile: ink,
  onBrandTile: mint,
  /** Glyphs on `iconTileColors` and on the add button. */
  onLightTile: ink,
  onTileGradient: white,
};

export const darkColors: typeof lightColors = {
  ...lightColors,
  background: '#14121C',
  surface: ink,
  raisedSurface: '#2C2940',
  text: '#F6F7F8',
  secondaryText: '#A9A8B8',
  separator: '#37334A',
  inputBorder: '#48435F',
  chip: '#322E45',
  selectedRow: '#373158',
  primary: mint,
  onPrimary: ink,
  focusRing: '#C6C2FF',
  hover: 'rgba(255, 255, 255, 0.05)',
  gradientChip: 'rgba(255, 255, 255, 0.14)',
  gradientSecondaryText: '#D3D8DE',
  toast: '#4A4566',
  scrim: 'rgba(0, 0, 0, 0.6)',
};

export type StatusTone = 'success' | 'warning' | 'danger' | 'info' | 'neutral';
type ToneColors = Record<StatusTone, { text: string; fill: string }>;

export const lightTones: ToneColors = {
  success: { text: '#08744A', fill: '#DDF8EC' },
  warning: { text: '#8A5A00', fill: '#FDF1D3' },
  danger: { text: '#B42323', fill: '#FEE6E6' },
  info: { text: '#4B41B0', fill: '#E9E7FD' },
  neutral: { text: '#555A63', fill: lightColors.chip },
};

export const darkTones: ToneColors = {
  success: { text: '#53EFAE', fill: '#173B31' },
  warning: { text: '#F0BF54', fill: '#40341A' },
  danger: { text: '#FCA1A2', fill: '#47232B' },
  info: { text: '#C6C2FF', fill: '#373158' },
  neutral: { text: '#C4C3D1', fill: darkColors.chip },
};

export const lightGradient = ['#D1CCFF', '#8CE6F3', '#7AF0C4', '#C7FB33'];
export const darkGradient = ['#3B3470', '#1B4F63', '#17573F', '#3F5514'];
export const addButtonGradient = ['#C6C2FF', '#72E1F5', '#53EFAE', '#B5FA01'];

/** Backgrounds of the license icons, upper left to lower right. */
export const tileGradients = {
  blue: ['#3FA9F5', '#2F5FEF'],
  pink: ['#F5678F', '#BE35D6'],
  violet: ['#8F87E6', '#5B4FD6'],
  coral: ['#F58562', '#DE4545'],
  green: ['#22BD83', '#0B8560'],
  orange: ['#F5A02E', '#EB6212'],
  teal: ['#1DB7BD', '#127C99'],
  slate: ['#77828F', '#454D5A'],
};

export const iconTileColors = {
  amber: '#F7DC9B',
  cyan: '#9BE8F9',
  lavender: '#D1CCFF',
  mint: '#7AF0C4',
  rose: '#FDC4C4',
  lime: '#DDF98A',
  gray: '#DDE0E5',
};
