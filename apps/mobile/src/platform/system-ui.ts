export const APPEARANCES = ['system', 'light', 'dark'] as const;

export type Appearance = (typeof APPEARANCES)[number];

/** The parts of the interface that the operating system draws. */
export interface SystemUi {
  /** Applies `appearance` to keyboards, pickers and share sheets. */
  setAppearance(appearance: Appearance): void;
  hideSplashScreen(): void;
}
