import type { AiTaskType, Language } from '../documents';

export interface DialogOptions {
  taskType: AiTaskType;
  language: Language;
  organizationName: string;
  contactName: string;
  recruiterName: string;
  instructions: string;
}
