import { expect, test, vi } from 'vitest';

import type { Dependencies } from '../../services/Dependencies';
import { failTimedOutTasks } from '../ai-tasks/failTimedOutTasks';
import { failTimedOutCalls } from '../calls/failTimedOutCalls';
import { failTimedOutProcessing } from '../processing/failTimedOutProcessing';
import { failTimedOutJobs } from './failTimedOutJobs';

vi.mock('../ai-tasks/failTimedOutTasks');
vi.mock('../calls/failTimedOutCalls');
vi.mock('../processing/failTimedOutProcessing');

test('runs the later steps before it reports a failed step', async () => {
  vi.mocked(failTimedOutCalls).mockRejectedValue(new Error('index is missing'));
  vi.mocked(failTimedOutTasks).mockResolvedValue();
  vi.mocked(failTimedOutProcessing).mockResolvedValue();

  await expect(failTimedOutJobs({} as Dependencies)).rejects.toThrow('index is missing');

  expect(failTimedOutTasks).toHaveBeenCalledOnce();
  expect(failTimedOutProcessing).toHaveBeenCalledOnce();
});
