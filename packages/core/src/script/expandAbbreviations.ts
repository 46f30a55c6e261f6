import type { Language } from '../documents';
import { applyAllRewrites, type Rewrite } from './Instruction';

const EXPANSIONS: Record<Language, Rewrite[]> = {
  en: [
    [/ ?(?:\bp\/h|\/hr?|\/hour)\b/gi, ' per hour'],
    [/ ?(?:\bp\/w|\/wk|\/week)\b/gi, ' per week'],
    [/\bhrs\b/gi, 'hours'],
    [/\bw\/o\b/gi, 'without'],
    [/\bw\/ ?/gi, 'with '],
    [/\basap\b/gi, 'as soon as possible'],
    [/\b(in|ex)cl\b\.?/gi, '$1cluding'],
    [/\bapprox\b\.?/gi, 'about'],
    [/\bcert(s?)\b/gi, 'certificate$1'],
  ],
  nl: [
    [/ ?(?:\bp[/.]u\b\.?|\/uur\b|\/u\b)/gi, ' per uur'],
    [/ ?(?:\bp[/.]w\b\.?|\/wk\b|\/week\b)/gi, ' per week'],
    [/\bt\/m\b/gi, 'tot en met'],
    [/\bz\.?s\.?m\b\.?/gi, 'zo snel mogelijk'],
    [/\bi\.?v\.?m\b\.?/gi, 'in verband met'],
    [/\bi\.?p\.?v\b\.?/gi, 'in plaats van'],
    [/\bevt\b\.?/gi, 'eventueel'],
    [/\bbijv\b\.?/gi, 'bijvoorbeeld'],
    [/\b(in|ex)cl\b\.?/gi, '$1clusief'],
  ],
};

/** Spells out the shorthand that a synthesizer would read letter by letter. */
export function expandAbbreviations(text: string, language: Language): string {
  return applyAllRewrites(text, EXPANSIONS[language]);
}
