// Shared by the control server and the preview's panel.

export interface DeskPhoneFields {
  sipUsername: string;
  password: string;
  dialledNumber: string;
}

export interface SpeedDial {
  name: string | null;
  phoneNumber: string;
}

export type DeskPhoneAction = 'register' | 'dial' | 'press-star' | 'hang-up';

export interface DeskPhoneState {
  initialFields: DeskPhoneFields;
  speedDials: SpeedDial[];
  /** The text on the phone's display. */
  statusText: string;
  isInCall: boolean;
  isConnected: boolean;
  sentToneHz: number;
  heardToneHz: number | null;
  /** The latest walkie-talkie tone of this call, which is too short to see as `heardToneHz`. */
  talkKeyText: string | null;
}
