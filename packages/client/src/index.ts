export * from './attach-socket-listeners';
export type * from './platform';
