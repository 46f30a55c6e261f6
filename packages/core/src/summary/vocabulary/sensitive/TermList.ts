import type { Language } from '../../../documents';

/** The phrases of one category. `shared` holds those that are spelled alike in both languages. */
export type TermList = Record<Language | 'shared', string>;
