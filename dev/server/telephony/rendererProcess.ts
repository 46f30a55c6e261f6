import type { CallScript } from '../../shared/callScript';
import { renderRecording } from './renderRecording';

process.on('message', async (script: CallScript) => {
  process.send?.(await renderRecording(script).catch((error: Error) => error));
});
