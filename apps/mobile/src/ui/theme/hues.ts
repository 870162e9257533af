const HUES = ['orange', 'violet', 'teal', 'pink', 'blue', 'green', 'amber'] as const;

export type Hue = (typeof HUES)[number];
export type GradientName = Hue | 'brand';

export const GRADIENTS: Record<GradientName, readonly [string, string]> = {
  brand: ['#5B76FF', '#2C43CF'],
  orange: ['#F0713F', '#D23F3F'],
  violet: ['#8B6BF2', '#5F43D0'],
  teal: ['#21A8A0', '#0C7C8C'],
  pink: ['#E8609C', '#BC3A86'],
  blue: ['#3F9BEF', '#2A63D6'],
  green: ['#4CAF58', '#1F8548'],
  amber: ['#DB8A14', '#BF5E0B'],
};

export const LIGHT_HUE_TEXT_COLORS: Record<Hue, string> = {
  orange: '#BE3526',
  violet: '#5F43D0',
  teal: '#0A7180',
  pink: '#B0307B',
  blue: '#2A63D6',
  green: '#19753E',
  amber: '#A14E08',
};

export const DARK_HUE_TEXT_COLORS: Record<Hue, string> = {
  orange: '#FF9578',
  violet: '#B7A2FF',
  teal: '#55D3CA',
  pink: '#F892BF',
  blue: '#7DBBFA',
  green: '#79D487',
  amber: '#F2B256',
};

/** Returns the same hue for `id` on every device. */
export function getHue(id: string): Hue {
  const checksum = [...id].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return HUES[checksum % HUES.length] ?? HUES[0];
}
