/** The system's share sheet. Dismissing it is not an error. */
export interface Sharing {
  shareText(text: string): Promise<void>;
  shareFile(uri: string, mimeType: string): Promise<void>;
}
