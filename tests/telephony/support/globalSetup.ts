import { getMissingProgramsMessage } from './programs';

export function setup() {
  const message = getMissingProgramsMessage();
  if (message === null) return;
  console.error(message);
  process.exit(1);
}
