import { useMemo } from 'react';
import { useIsAppActive } from '../../../platform/use-is-app-active';
import { useSession } from '../../../session/use-session';
import { useStartOfToday } from '../../../session/use-start-of-today';

/** What every row of Chats and of its search needs besides its own data. */
export interface PreviewOptions {
  currentUserId: string;
  startOfTodayMs: number;
  /**
   * True in the background. The system shows the last frame again when the app resumes, and by
   * then a message with a TTL can have expired.
   */
  isExpiringContentHidden: boolean;
}

export function usePreviewOptions(): PreviewOptions {
  const { userId } = useSession();
  const isAppActive = useIsAppActive();
  const startOfTodayMs = useStartOfToday();
  return useMemo(
    () => ({ currentUserId: userId, startOfTodayMs, isExpiringContentHidden: !isAppActive }),
    [userId, startOfTodayMs, isAppActive],
  );
}
