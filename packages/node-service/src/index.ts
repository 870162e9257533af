export * from './derive-key';
export * from './environment';
export * from './logger';
export * from './media-keys';
export * from './periodic-task';
export * from './shutdown-signal';
export * from './signed-token';
export * from './startup-error';
