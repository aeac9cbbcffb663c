export type * from './crypto/primitives';
