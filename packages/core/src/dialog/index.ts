export { listFixedTexts } from '../script/createScript';
export type { DialogEnding } from '../script/DialogEnding';
export type * from '../script/DialogOptions';
export type { Utterance } from '../script/Script';
export * from './machine/advanceDialog';
export type { DialogEvent, DialogState, Termination } from './machine/DialogState';
export * from './machine/getDialogAnswers';
export * from './replies/classifyReply';
export * from './replies/ReplyIntent';
