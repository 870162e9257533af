export * from './room-connection';
export * from './standard-audio-peer';
export * from './web-rtc';
