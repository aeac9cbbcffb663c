export * from './connection';
export * from './fake-socket';
export * from './interceptors';
export * from './network';
export * from './problems';
export type { Route } from './route';
export * from './server';
export type * from './state';
