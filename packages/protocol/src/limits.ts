// Text lengths count Unicode code points.

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_TTL_MS = 10 * MINUTE_MS;
export const SIGN_IN_CODE_RESEND_DELAY_MS = 30 * SECOND_MS;
export const MAX_SIGN_IN_ATTEMPTS = 5;
export const ACCESS_TOKEN_TTL_MS = 15 * MINUTE_MS;

export const PHONE_NUMBER_LENGTH = 8;
export const MAX_EMAIL_LENGTH = 254;
export const MIN_DISPLAY_NAME_LENGTH = 2;
export const MAX_DISPLAY_NAME_LENGTH = 40;
export const MAX_BIO_LENGTH = 160;
export const MAX_TITLE_LENGTH = 60;
export const MAX_REPORT_DETAILS_LENGTH = 500;

export const MAX_GROUP_MEMBERS = 50;
export const MAX_MESSAGE_LENGTH = 10_000;
export const MESSAGE_PAGE_SIZE = 100;
export const MESSAGE_TTL_OPTIONS_SECONDS = [30, 300, 3600, 86_400, 604_800] as const;

export const MAX_JSON_BYTES = 128 * 1024;
export const MAX_IMAGE_BYTES = 30 * 1024 * 1024;
export const MAX_IMAGE_PIXELS = 110_000_000;

/** A client repeats its typing frame at this interval while its user types. */
export const TYPING_INTERVAL_MS = 3 * SECOND_MS;
export const TYPING_TIMEOUT_MS = 5 * SECOND_MS;
/** The server sends a heartbeat frame to each socket at this interval. */
export const HEARTBEAT_INTERVAL_MS = 25 * SECOND_MS;

export const MAX_CALL_PARTICIPANTS = 8;
export const CALL_RING_TIMEOUT_MS = 45 * SECOND_MS;
/** A participant who has lost the media connection stays in the call for this long. */
export const CALL_RECONNECT_TIMEOUT_MS = 30 * SECOND_MS;
export const CALL_HISTORY_LENGTH = 200;

export const ROOM_CONNECT_TIMEOUT_MS = 10 * SECOND_MS;
export const ROOM_HEARTBEAT_INTERVAL_MS = 2 * SECOND_MS;
export const MAX_TRANSMISSION_DURATION_MS = 60 * SECOND_MS;
export const TRANSMISSION_WARNING_DURATION_MS = 55 * SECOND_MS;
