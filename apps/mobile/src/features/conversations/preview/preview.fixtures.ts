import { startOfDay } from 'date-fns/startOfDay';
import { STORY_TIME_MS } from '../../../ui/story';
import { ALEX } from '../conversation.fixtures';
import type { PreviewOptions } from './use-preview-options';

export const PREVIEW_OPTIONS: PreviewOptions = {
  currentUserId: ALEX.id,
  startOfTodayMs: startOfDay(STORY_TIME_MS).getTime(),
  isExpiringContentHidden: false,
};
