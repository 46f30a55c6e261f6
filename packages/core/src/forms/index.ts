export * from './actionItemForm';
export * from './contactForm';
export * from './correctionForm';
export * from './pickChangedFields';
export * from './taskForm';
