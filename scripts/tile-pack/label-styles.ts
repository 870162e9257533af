import { createRequire } from 'node:module';
import { GlobalFonts, type SKRSContext2D } from '@napi-rs/canvas';
import type { PaletteColor } from './palettes';

interface LabelStyle {
  fontSize: number;
  fontName: '500Medium' | '600SemiBold';
  color: PaletteColor;
  isUppercase?: boolean;
}

export type LabelStyleName = 'area' | 'capital' | 'city' | 'landmark' | 'park' | 'street';

export const LABEL_STYLES: Record<LabelStyleName, LabelStyle> = {
  area: { fontSize: 10, fontName: '600SemiBold', color: 'secondaryLabel', isUppercase: true },
  capital: { fontSize: 13, fontName: '600SemiBold', color: 'label' },
  city: { fontSize: 11, fontName: '500Medium', color: 'label' },
  landmark: { fontSize: 10, fontName: '600SemiBold', color: 'label' },
  park: { fontSize: 10, fontName: '500Medium', color: 'parkLabel' },
  street: { fontSize: 9.5, fontName: '500Medium', color: 'secondaryLabel' },
};

const { resolve } = createRequire(import.meta.url);
for (const fontName of ['500Medium', '600SemiBold']) {
  const path = resolve(`@expo-google-fonts/inter/${fontName}/Inter_${fontName}.ttf`);
  GlobalFonts.registerFromPath(path, `Inter${fontName}`);
}

export function setLabelFont(context: SKRSContext2D, styleName: LabelStyleName): void {
  const { fontSize, fontName, isUppercase } = LABEL_STYLES[styleName];
  context.font = `${fontSize}px Inter${fontName}, sans-serif`;
  context.letterSpacing = isUppercase ? '1px' : '0px';
}
