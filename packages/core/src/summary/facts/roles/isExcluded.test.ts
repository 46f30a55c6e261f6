import { expect, test } from 'vitest';

import { createSummaryInput, parseScript } from '../../../../../../tests/support/transcripts';
import { parseConversation } from '../../conversation/parseConversation';
import { findMentions } from '../findMentions';
import type { Mention } from '../Mention';
import { classifyMentions } from './classifyMentions';

function listOptionValues(script: string, topic: Mention['topic']) {
  const conversation = parseConversation(createSummaryInput({ transcript: parseScript(script) }));
  const mentions = classifyMentions(findMentions(conversation, [])[topic]);
  return mentions.filter(({ role }) => role !== 'excluded').map(({ value }) => value);
}

test('excludes a date that the candidate denies', () => {
  expect(listOptionValues("R: I can't start on 14 June.", 'start')).toEqual([]);
});

test('excludes an amount that the candidate takes back', () => {
  expect(listOptionValues('R: I want 40 hours. No, 40 is too much.', 'hours')).toEqual([]);
});

test('excludes the alternative after "rather than"', () => {
  expect(listOptionValues('R: I would rather work 30 hours than 38.', 'hours')).toEqual([30]);
});

test('excludes a proposal that the candidate refuses', () => {
  expect(listOptionValues("U: Can you start on 8 March? R: No, I can't.", 'start')).toEqual([]);
});

test.each(['', 'R: What does it pay?', 'R: Sorry, wrong number.', "R: I'll think about it."])(
  'excludes a proposal that is followed by %j',
  (reply) => {
    expect(listOptionValues(`U: The job is 32 hours a week. ${reply}`, 'hours')).toEqual([]);
  },
);

test('keeps a proposal when "no" answers whether it is a problem', () => {
  expect(listOptionValues('U: Is 45 minutes a problem? R: No.', 'travel')).toEqual([45]);
});

test('excludes a vague date beside the exact day', () => {
  const script = 'U: When can you start? R: After Easter, the 31st of March.';

  expect(listOptionValues(script, 'start')).toEqual(['2027-03-31']);
});

test('excludes the day of another phone call', () => {
  const script = 'U: When can you start? R: Can a person call me on Monday?';

  expect(listOptionValues(script, 'start')).toEqual([]);
});

test('excludes a requested day off', () => {
  expect(listOptionValues('R: Can I have the 17th of March off?', 'start')).toEqual([]);
});

test('excludes the date in a question about something else', () => {
  expect(listOptionValues('R: Is the tax portal open from 1 March?', 'start')).toEqual([]);
});

test('excludes the last day of a contract as a start date', () => {
  expect(listOptionValues('R: My contract ends on 31 January.', 'start')).toEqual([null]);
});

test('excludes opening hours, also in answer to the question for hours', () => {
  const script = 'U: How many hours do you want to work? R: We are open 30 hours a week.';

  expect(listOptionValues(script, 'hours')).toEqual([]);
});

test('excludes the start of a range', () => {
  const script = 'R: I could commute between 45 minutes and an hour.';

  expect(listOptionValues(script, 'travel')).toEqual([60]);
});

test('excludes a minimum after the requested hours', () => {
  expect(listOptionValues('R: I want 20 hours, but I need at least 16.', 'hours')).toEqual([20]);
});

test('excludes a preferred travel time below the maximum', () => {
  const script = "R: I can travel up to an hour, although I'd prefer 30 minutes.";

  expect(listOptionValues(script, 'travel')).toEqual([60]);
});
