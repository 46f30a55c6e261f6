import { tokenize } from '../../language';
import { isNegative } from './consent';
import { endsWithQuestionMark, hasCue, hasValue, maskCues, type ParsedReply } from './ParsedReply';
import type { ReplyIntent } from './ReplyIntent';

const NAME_PARTICLES = 'de den der van het ten ter the of this dit el al'.split(' ');

function mentionsName({ language, tokens }: ParsedReply, name: string): boolean {
  return tokenize(name, language)
    .filter(({ word }) => word.length > 1 && !NAME_PARTICLES.includes(word))
    .some((nameToken) => tokens.some(({ word }) => word === nameToken.word));
}

export function classifyIdentity(reply: ParsedReply, contactName: string): ReplyIntent {
  if (isNegative(reply)) return hasCue(reply, 'affirmation', 'doubt') ? 'unknown' : 'wrongPerson';
  const isConfirmed =
    (mentionsName(reply, contactName) && !endsWithQuestionMark(reply)) ||
    hasCue(reply, 'affirmation', 'identityConfirmation');
  return isConfirmed ? 'confirm' : 'unknown';
}

export function classifyReadBack(reply: ParsedReply): ReplyIntent {
  const rest = maskCues(reply, 'nothingToChange');
  if (isNegative(rest) || hasCue(rest, 'correction')) return 'correct';
  const isConfirmed = hasCue(
    reply,
    'affirmation',
    'readBackConfirmation',
    'permission',
    'nothingToChange',
  );
  if (isConfirmed) return 'confirm';
  return hasValue(rest) ? 'correct' : 'unknown';
}
