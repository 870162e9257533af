export interface WebViewProps {
  url: string;
  /** The page may navigate only to these origins. */
  allowedOrigins: string[];
  onLoad: () => void;
  /** A page failed to load. The receiver must unmount the web view. */
  onError: () => void;
  /** The page tried to leave `allowedOrigins` or to open a window, and is still shown. */
  onNavigationBlocked: () => void;
}
