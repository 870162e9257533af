import { makeMutable } from 'react-native-reanimated';
import { ignoreEvent } from '../../../ui/story';
import type { TalkControl } from './talk-control';

export const IDLE_TALK_CONTROL: TalkControl = {
  isHolding: false,
  mode: 'press',
  slideDistance: makeMutable(0),
  hasOtherSpeaker: false,
  hint: null,
  isPermissionDialogOpen: false,
  onStart: ignoreEvent,
  onEnd: ignoreEvent,
  onClosePermissionDialog: ignoreEvent,
};
