import { SDP_CONTENT_TYPE } from './find-sdp';

export const ALLOWED_METHODS = [
  'INVITE',
  'ACK',
  'CANCEL',
  'BYE',
  'UPDATE',
  'INFO',
  'OPTIONS',
  'REGISTER',
];
export const SUPPORTED_EXTENSIONS = ['timer'];

export const CAPABILITY_HEADERS = {
  allow: ALLOWED_METHODS.join(', '),
  supported: SUPPORTED_EXTENSIONS.join(', '),
  accept: `${SDP_CONTENT_TYPE}, application/dtmf-relay, multipart/mixed`,
};
