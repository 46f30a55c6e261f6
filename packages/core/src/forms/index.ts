export * from './actionItemForm';
export * from './contactForm';
export * from './correctionForm';
export * from './taskForm';
