import { createRingingCall } from '@callega/core/calls';
import { createSearchKey } from '@callega/core/contacts';
import type {
  ActionItem,
  AiTask,
  Call,
  Contact,
  Organization,
  Summary,
  User,
} from '@callega/core/documents';

/** Tuesday 12 January 2027, 10:00 in Amsterdam. */
export const TEST_TIME = new Date('2027-01-12T10:00:00+01:00');

const BASE_FIELDS = { orgId: 'org-1', serverUpdatedAt: TEST_TIME };

export function buildOrganization(overrides: Partial<Organization> = {}): Organization {
  return {
    id: 'org-1',
    name: 'Noord Talent',
    businessNumber: '+31201234567',
    timeZone: 'Europe/Amsterdam',
    language: 'en',
    subscriptionActive: true,
    callingWindow: [1, 2, 3, 4, 5].map((weekday) => ({ weekday, start: '09:00', end: '17:00' })),
    memberNames: { 'user-1': 'Sanne Verhoeven', 'user-2': 'Thomas de Wit' },
    serverUpdatedAt: TEST_TIME,
    ...overrides,
  };
}

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    ...BASE_FIELDS,
    id: 'user-1',
    email: 'sanne@example.com',
    displayName: 'Sanne Verhoeven',
    isAdmin: false,
    deviceCallToken: null,
    notificationToken: null,
    platform: null,
    ...overrides,
  };
}

export function buildContact(overrides: Partial<Contact> = {}): Contact {
  const contact: Omit<Contact, 'searchKey'> = {
    ...BASE_FIELDS,
    id: 'contact-1',
    ownerId: 'user-1',
    kind: 'candidate',
    name: 'Mila de Vries',
    company: null,
    phones: ['+31612345678'],
    email: null,
    notes: '',
    language: null,
    latestFacts: null,
    deletedAt: null,
    createdAt: TEST_TIME,
    updatedAt: TEST_TIME,
    ...overrides,
  };
  return { searchKey: createSearchKey(contact), ...contact };
}

/** Returns an outgoing human call that is still ringing. */
export function buildCall(overrides: Partial<Call> = {}): Call {
  const call = createRingingCall({
    id: 'call-1',
    orgId: 'org-1',
    userId: 'user-1',
    contactId: 'contact-1',
    direction: 'out',
    agent: 'human',
    taskId: null,
    remoteNumber: '+31612345678',
    startedAt: TEST_TIME,
  });
  return { ...BASE_FIELDS, ...call, ...overrides };
}

export function buildSummary(overrides: Partial<Summary> = {}): Summary {
  return {
    text: 'The candidate wants 32 hours a week.',
    textWithoutFacts: 'No follow-up was agreed.',
    agreements: [],
    agreementEvidence: [],
    availability: null,
    availableFrom: null,
    hoursPerWeek: 32,
    travelTimeMin: null,
    openQuestions: [],
    evidence: { hoursPerWeek: { turnIndex: 1, startOffset: 0, endOffset: 8, startMs: 4000 } },
    ...overrides,
  };
}

export function buildActionItem(overrides: Partial<ActionItem> = {}): ActionItem {
  return {
    ...BASE_FIELDS,
    id: 'action-item-1',
    ownerId: 'user-1',
    callId: 'call-1',
    contactId: 'contact-1',
    text: 'Send the job description',
    assignee: 'user',
    dueDate: null,
    done: false,
    source: 'user',
    evidence: null,
    deletedAt: null,
    createdAt: TEST_TIME,
    updatedAt: TEST_TIME,
    ...overrides,
  };
}

/** Returns an availability check that is due at TEST_TIME. */
export function buildAiTask(overrides: Partial<AiTask> = {}): AiTask {
  return {
    ...BASE_FIELDS,
    id: 'task-1',
    createdBy: 'user-1',
    contactId: 'contact-1',
    type: 'availability',
    instructions: '',
    notBefore: TEST_TIME,
    status: 'ready',
    nextAttemptAt: TEST_TIME,
    waitReason: null,
    attemptCount: 0,
    attemptsToday: 0,
    lastAttemptAt: null,
    lastCallId: null,
    voicemailLeft: false,
    deadlineAt: null,
    outcome: null,
    answers: [],
    decision: null,
    createdAt: TEST_TIME,
    updatedAt: null,
    ...overrides,
  };
}
