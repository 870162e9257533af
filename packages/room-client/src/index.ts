export * from './room-connection';
export * from './room-link';
export * from './standard-audio-peer';
export * from './web-rtc';
