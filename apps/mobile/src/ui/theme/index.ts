export type { ColorName } from './colors';
export { getHue, GRADIENTS, type GradientName } from './hues';
export * from './metrics';
export * from './theme';
export * from './typography';
