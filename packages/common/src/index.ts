export * from './backoff';
export * from './clock';
export * from './coalesce-runs';
export * from './parse-json';
export * from './socket';
