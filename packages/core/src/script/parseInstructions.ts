import { type Language, MAX_INSTRUCTIONS_LENGTH } from '../documents';
import { capitalize } from '../language/capitalize';
import { deniesRecording, introducesName, isImpersonation } from './deception';
import { addressDutchQuestion, rewriteDutchCommand } from './dutchInstructions';
import { addressEnglishQuestion, rewriteEnglishCommand } from './englishInstructions';
import { ENGLISH_FALLBACK_NAMES } from './englishPhrases';
import { expandAbbreviations } from './expandAbbreviations';
import { removeQuotes, type SpokenInstruction } from './Instruction';
import type { SpokenNames } from './Script';
import { splitAsides } from './splitAsides';
import { splitCommands, splitInstructions } from './splitInstructions';

const QUESTION_END = /\?[?!"'”’)]*$/;
const QUESTION_REWRITERS = { en: addressEnglishQuestion, nl: addressDutchQuestion };

interface ParsedInstructions {
  spokenInstructions: SpokenInstruction[];
  privateNotes: string[];
  /** One message per refused sentence, which is in neither of the other lists. */
  errors: string[];
}

function rewriteCommand(sentence: string, names: SpokenNames): SpokenInstruction | null {
  return rewriteEnglishCommand(sentence, names) ?? rewriteDutchCommand(sentence, names);
}

/** Returns null for a private note. */
function rewriteSentence(
  sentence: string,
  language: Language,
  names: SpokenNames,
): SpokenInstruction | null {
  const command = rewriteCommand(sentence, names);
  if (command !== null || !QUESTION_END.test(sentence)) return command;
  return { kind: 'question', text: QUESTION_REWRITERS[language](removeQuotes(sentence), names) };
}

function formatInstruction(
  { kind, text }: SpokenInstruction,
  language: Language,
): SpokenInstruction {
  const terminator = kind === 'question' ? '?' : '.';
  return { kind, text: capitalize(expandAbbreviations(text, language)) + terminator };
}

function getSentenceError(sentence: string, instruction: SpokenInstruction | null): string | null {
  if (isImpersonation(sentence, instruction?.kind ?? 'privateNote')) {
    return `The digital colleague always says that it is an AI and cannot pose as a person. Remove or reword “${sentence}”`;
  }
  if (instruction !== null && introducesName(sentence)) {
    return `The digital colleague cannot pose as a person, and “${sentence}” sounds like an introduction. To name a client, write “Tell them the job is at …”`;
  }
  if (instruction !== null && deniesRecording(sentence)) {
    return `The digital colleague always says that the call is recorded. Remove or reword “${sentence}”`;
  }
  return null;
}

export function parseInstructions(
  instructions: string,
  language: Language,
  names: SpokenNames,
): ParsedInstructions {
  const result: ParsedInstructions = { spokenInstructions: [], privateNotes: [], errors: [] };
  const sentences = splitInstructions(instructions).flatMap((sentence) =>
    rewriteCommand(sentence, names) ? splitCommands(sentence) : sentence,
  );
  for (const sentence of sentences) {
    const { mainPart, asides } = splitAsides(sentence);
    const instruction = rewriteSentence(mainPart, language, names);
    const error = getSentenceError(mainPart, instruction) ?? getSentenceError(sentence, null);
    if (error !== null) {
      result.errors.push(error);
    } else if (instruction === null) {
      result.privateNotes.push(sentence);
    } else {
      result.spokenInstructions.push(formatInstruction(instruction, language));
      result.privateNotes.push(...asides);
    }
  }
  return result;
}

/** Returns the message with which the form and the server refuse `instructions`, or null. */
export function getInstructionsError(instructions: string): string | null {
  if (instructions.length > MAX_INSTRUCTIONS_LENGTH) {
    return `Instructions can be at most ${MAX_INSTRUCTIONS_LENGTH} characters`;
  }
  // Neither the language nor the names affect whether a sentence is refused.
  return parseInstructions(instructions, 'en', ENGLISH_FALLBACK_NAMES).errors[0] ?? null;
}
