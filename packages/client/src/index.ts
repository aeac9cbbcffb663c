export type * from './platform/interfaces';
