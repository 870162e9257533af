export interface WebViewProps {
  url: string;
  /** The page may navigate only to these origins. */
  allowedOrigins: string[];
  onLoad: () => void;
  /** A page failed to load. The receiver must unmount the web view. */
  onError: () => void;
  /** The page tried to open `url`, which is outside `allowedOrigins` or in a new window. */
  onNavigationBlocked: (url: string) => void;
}
