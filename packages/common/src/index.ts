export * from './backoff';
export * from './clock';
export * from './coalesce-runs';
export * from './network-error';
export * from './parse-json';
export * from './socket';
