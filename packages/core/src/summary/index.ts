export * from './summarizeTranscript';
