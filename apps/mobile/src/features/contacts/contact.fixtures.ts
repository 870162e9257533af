import type { CurrentUser } from '@all-one/protocol';
import { getFailureMessage } from '../../session/error-messages';
import type { ConfirmationState } from '../../ui/ConfirmationDialog';
import { ignoreEvent } from '../../ui/story';
import { ALEX, MAYA } from '../conversations/conversation.fixtures';
import { DEFAULT_NOTIFICATION_SETTINGS } from '../push/notification.fixtures';

export const EXAMPLE_SERVER_URL = 'https://chat.example.org';
export const OFFLINE_MESSAGE = getFailureMessage('network_error');

export const CURRENT_USER: CurrentUser = {
  ...ALEX,
  bio: 'On a trail most weekends',
  email: 'alex@example.org',
  phoneNumber: '48210937',
  discoverable: false,
  nearbyRadiusKm: 25,
  defaultTtlSeconds: null,
  ...DEFAULT_NOTIFICATION_SETTINGS,
};

export const MAYA_CONTACT = { ...MAYA, phoneNumber: '73015526' };

export const OPEN_DIALOG: ConfirmationState = {
  isOpen: true,
  onConfirm: ignoreEvent,
  onCancel: ignoreEvent,
};
