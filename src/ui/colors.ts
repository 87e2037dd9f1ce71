const LIGHT_COLORS = {
  background: '#FAF6EF',
  surface: '#FFFFFF',
  surfaceMuted: '#F1EADD',
  border: '#E6DECF',
  borderStrong: '#84897F',
  text: '#1F2D28',
  textSecondary: '#56625C',
  primary: '#23544A',
  onPrimary: '#FFFFFF',
  primaryMuted: '#DFEBE3',
  danger: '#A5382A',
  bandGreen: '#276B4B',
  bandGreenMuted: '#E0EFDF',
  bandAmber: '#83560A',
  bandAmberMuted: '#FBEDCB',
  bandRed: '#A5382A',
  bandRedMuted: '#FADFD6',
  energy: '#9C4E0B',
  energyMuted: '#FCE7C8',
  guilt: '#6C519B',
  guiltMuted: '#E9E2F3',
  support: '#226E88',
  supportMuted: '#DAECF0',
  selfCompassion: '#AB4064',
  selfCompassionMuted: '#FAE2E5',
  sittingWeight: '#525F70',
  sittingWeightMuted: '#E4E7EA',
  skyBottom: '#FBDDB6',
  hillFar: '#CFD9B9',
  hillMiddle: '#93B596',
  hillNear: '#4F8570',
  bandGreenFill: '#3F9468',
  bandAmberFill: '#BC8113',
  bandRedFill: '#CF5A45',
  tree: '#23544A',
  treeFar: '#35695A',
  treeTrunk: '#CFD9B9',
  scrim: '#12191B99',
  shadow: '#1F2D2833',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorName, string>;

const DARK_COLORS: Colors = {
  background: '#12191B',
  surface: '#1C2528',
  surfaceMuted: '#273236',
  border: '#2F3B3F',
  borderStrong: '#7C8A8A',
  text: '#F2EEE5',
  textSecondary: '#AAB5B0',
  primary: '#A5D6C2',
  onPrimary: '#0F241F',
  primaryMuted: '#213A35',
  danger: '#F3A08F',
  bandGreen: '#92D3A9',
  bandGreenMuted: '#1C3329',
  bandAmber: '#EDC577',
  bandAmberMuted: '#38301B',
  bandRed: '#F3A08F',
  bandRedMuted: '#3E2522',
  energy: '#F2B46A',
  energyMuted: '#3A2D1E',
  guilt: '#C0ACE8',
  guiltMuted: '#2C2840',
  support: '#8BCBE0',
  supportMuted: '#1B323A',
  selfCompassion: '#F0A3B9',
  selfCompassionMuted: '#3B252E',
  sittingWeight: '#B4C0D0',
  sittingWeightMuted: '#272F39',
  skyBottom: '#2F3358',
  hillFar: '#33445A',
  hillMiddle: '#2A4A4C',
  hillNear: '#1F3B38',
  bandGreenFill: '#92D3A9',
  bandAmberFill: '#EDC577',
  bandRedFill: '#F3A08F',
  tree: '#3E6B5F',
  treeFar: '#34594F',
  treeTrunk: '#12191B',
  scrim: '#000000B3',
  shadow: '#00000066',
};

/** The palette of the rest and breathing screens, in both color schemes. */
const NIGHT_COLORS: Colors = {
  ...DARK_COLORS,
  background: '#2A2C52',
  surface: '#3A3C60',
  surfaceMuted: '#454668',
  border: '#3A3C60',
  borderStrong: '#9A98B8',
  text: '#FBF3E4',
  textSecondary: '#CFCBE4',
  primary: '#FBF3E4',
  onPrimary: '#2A2C52',
  primaryMuted: '#454668',
  danger: '#F8B9AC',
  bandRedMuted: '#55395A',
  energy: '#F8CF7E',
};

export const PALETTES = { light: LIGHT_COLORS, dark: DARK_COLORS, night: NIGHT_COLORS };

/** Illustration colors that do not depend on the palette. */
export const SKY_COLORS = { sun: '#F0A24B', paleSun: '#F3C27E', moon: '#F8E7BE' };

/** A foreground color that has a matching `…Muted` background. */
export type Tone =
  | 'primary'
  | 'bandGreen'
  | 'bandAmber'
  | 'bandRed'
  | 'energy'
  | 'guilt'
  | 'support'
  | 'selfCompassion'
  | 'sittingWeight';
