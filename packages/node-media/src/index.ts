export * from './audio-packet';
export * from './node-room-peer';
export * from './packet-rewriter';
export { hasValidRtpHeaderSize } from './rtp-header';
export * from './sequence-numbers';
