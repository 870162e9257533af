export interface Clipboard {
  copyText(text: string): Promise<void>;
  /** Returns an empty string if the clipboard has no text or the user refuses access. */
  readText(): Promise<string>;
}
