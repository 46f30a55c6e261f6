export { type ConfirmedFacts, extractCandidateFacts } from './facts/extractFacts';
export * from './summarizeTranscript';
