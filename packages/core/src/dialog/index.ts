export type * from './DialogEnding';
export type * from './DialogOptions';
