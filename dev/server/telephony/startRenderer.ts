import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import pLimit from 'p-limit';

import type { CallScript } from '../../shared/callScript';
import type { Recording } from './renderRecording';

export interface Renderer {
  renderRecording(script: CallScript): Promise<Recording>;
  stop(): void;
}

/** Runs `renderRecording` in a child process, because speech synthesis blocks the event loop. */
export function startRenderer(): Renderer {
  const child = fork(path.join(import.meta.dirname, 'rendererProcess.ts'), {
    cwd: import.meta.dirname,
    execArgv: ['--import', 'tsx'],
    serialization: 'advanced',
  });
  const runSerially = pLimit(1);

  async function requestRecording(script: CallScript): Promise<Recording> {
    child.send(script);
    const [response] = (await once(child, 'message')) as [Recording | Error];
    if ('wavBytes' in response) return response;
    throw response;
  }

  return {
    renderRecording: (script) => runSerially(requestRecording, script),
    stop: () => child.kill(),
  };
}
