import { DARK_COLORS, LIGHT_COLORS } from '@all-one/mobile/src/ui/theme/colors';

const LIGHT_PALETTE = {
  land: LIGHT_COLORS.mapLand,
  water: '#BCDDF5',
  ice: '#FBFCFE',
  park: '#D3EBCB',
  urbanArea: '#E7E4DC',
  square: '#F9F8F4',
  building: '#E3E0D7',
  buildingOutline: '#D6D2C7',
  border: '#B4AEC2',
  railway: '#C6C6CF',
  path: '#FFFFFF',
  road: '#FFFFFF',
  majorRoad: '#FBE9B9',
  highway: '#F3D48C',
  label: '#2F3443',
  secondaryLabel: LIGHT_COLORS.secondaryText,
  parkLabel: '#3B6B42',
};

export type PaletteColor = keyof typeof LIGHT_PALETTE;
export type Palette = Record<PaletteColor, string>;

const DARK_PALETTE: Palette = {
  land: DARK_COLORS.mapLand,
  water: '#14283F',
  ice: '#2A2F3C',
  park: '#182C22',
  urbanArea: '#232733',
  square: '#20242E',
  building: '#222631',
  buildingOutline: '#292E3B',
  border: '#565C72',
  railway: '#363B49',
  path: '#2B303D',
  road: '#323847',
  majorRoad: '#454A5A',
  highway: '#454A5A',
  label: '#D5D8E2',
  secondaryLabel: DARK_COLORS.secondaryText,
  parkLabel: '#7DB58C',
};

export const PALETTES = { light: LIGHT_PALETTE, dark: DARK_PALETTE };
