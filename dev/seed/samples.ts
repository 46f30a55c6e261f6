import type { AiTaskType, TaskDecision } from '@callega/core/documents';

import type { CallScript } from '../shared/callScript';
import type { CandidateScenarioName } from '../shared/candidateScenarios';
import type { SampleContactId } from './sampleContacts';
import { SAMPLE_SCRIPTS } from './sampleScripts';
import {
  inLatestWorkingHour,
  onEarlierWorkday,
  onNextWorkday,
  onThisMorning,
  type SampleTime,
} from './sampleTimes';

export interface SampleCall {
  type: 'outgoingCall' | 'incomingCall';
  getTime: SampleTime;
  /** Null for a call from an unknown number. */
  contactId: SampleContactId | null;
  /** A call without a script is not answered. */
  script?: CallScript;
  /** The owner has reviewed the call and completed its action items. */
  isHandled?: boolean;
}

/** A task that made its first attempt at `getTime`. */
export interface SampleTask {
  type: 'aiTask';
  taskType: AiTaskType;
  getTime: SampleTime;
  contactId: SampleContactId;
  scenarioName?: CandidateScenarioName;
  decision?: TaskDecision;
}

/** A task without an attempt. */
export interface QueuedTask {
  taskId: string;
  type: AiTaskType;
  contactId: SampleContactId;
  instructions: string;
  getEarliestStart?: SampleTime;
}

export type Sample = SampleCall | SampleTask;

/** The agency's last few days, by sample id, starting with those that Today shows. */
export const SAMPLES: Record<string, Sample> = {
  'unknown-missed': { type: 'incomingCall', getTime: onThisMorning(8, 51), contactId: null },
  'mila-interview': {
    type: 'outgoingCall',
    getTime: onThisMorning(9, 14),
    contactId: 'mila',
    script: SAMPLE_SCRIPTS.mila,
  },
  'joost-profiles': {
    type: 'incomingCall',
    getTime: onEarlierWorkday(1, 11, 20),
    contactId: 'joost',
    script: SAMPLE_SCRIPTS.joost,
  },
  'youssef-availability': {
    type: 'aiTask',
    taskType: 'availability',
    getTime: inLatestWorkingHour(28),
    contactId: 'youssef',
    scenarioName: 'declinesAi',
  },
  'daan-availability': {
    type: 'aiTask',
    taskType: 'availability',
    getTime: inLatestWorkingHour(47),
    contactId: 'daan',
  },
  'piotr-availability': {
    type: 'aiTask',
    taskType: 'availability',
    getTime: inLatestWorkingHour(16),
    contactId: 'piotr',
    scenarioName: 'noAnswer',
  },
  'mila-missed': {
    type: 'incomingCall',
    getTime: onEarlierWorkday(4, 12, 35),
    contactId: 'mila',
    isHandled: true,
  },
  'mila-intake': {
    type: 'aiTask',
    taskType: 'intake',
    getTime: onEarlierWorkday(3, 10, 5),
    contactId: 'mila',
    decision: 'proceed',
  },
  'youssef-registration': {
    type: 'incomingCall',
    getTime: onEarlierWorkday(3, 14, 42),
    contactId: 'youssef',
    script: SAMPLE_SCRIPTS.youssef,
    isHandled: true,
  },
  'zoe-first-attempt': { type: 'outgoingCall', getTime: onThisMorning(8, 40), contactId: 'zoe' },
  'zoe-second-attempt': { type: 'outgoingCall', getTime: onThisMorning(9, 36), contactId: 'zoe' },
  'anouk-quote': {
    type: 'outgoingCall',
    getTime: onEarlierWorkday(2, 9, 25),
    contactId: 'anouk',
    script: SAMPLE_SCRIPTS.anouk,
    isHandled: true,
  },
  'lotte-availability': {
    type: 'aiTask',
    taskType: 'availability',
    getTime: onEarlierWorkday(2, 13, 10),
    contactId: 'lotte',
    scenarioName: 'correction',
    decision: 'proceed',
  },
  'sem-introduction': {
    type: 'outgoingCall',
    getTime: onEarlierWorkday(1, 15, 8),
    contactId: 'sem',
    script: SAMPLE_SCRIPTS.sem,
  },
  'elena-introduction': {
    type: 'outgoingCall',
    getTime: onEarlierWorkday(1, 13, 47),
    contactId: 'elena',
    script: SAMPLE_SCRIPTS.elena,
  },
};

export const SCHEDULED_TASK: QueuedTask = {
  taskId: 'femke-intake',
  type: 'intake',
  contactId: 'femke',
  instructions: 'Kun je in ploegendienst werken?',
  getEarliestStart: onNextWorkday(10),
};

/** Waits because SAMPLES calls Zoë twice today, so it must be created after them. */
export const DAILY_LIMIT_TASK: QueuedTask = {
  taskId: 'zoe-intake',
  type: 'intake',
  contactId: 'zoe',
  instructions: '',
};
