/** `selection` marks a crossed threshold, `impact` a long press, and `error` a refusal. */
export type HapticEffect = 'selection' | 'impact' | 'success' | 'error';

export interface Haptics {
  playEffect(effect: HapticEffect): void;
}
