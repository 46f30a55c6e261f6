import { Vocabulary } from './Vocabulary';

/** Shows that the speakers discuss a company that may hire the candidate. */
export const HIRING_CUE = new Vocabulary({
  en: `vacancy, interview, trial (day|shift), your (cv|portfolio|profile), start date,
    (they|he|she) [always|would] (want|wants|need|needs|offer|offers|offered|floated),
    they will decide, feedback, i know (a|an|#)`,
  nl: `vacature, sollicitatie*, proefdag, proeftijd, (je|uw) (cv|portfolio|profiel|motivatie),
    (zoekt|zoeken) iemand, (ze|hij) (wil|willen|bood|boden|bieden|zouden), startdatum`,
});

/** How a client speaks of a worker whom the agency placed. */
export const PLACED_WORKER = new Vocabulary({
  en: `(your|our) [new] temp, (has|does|is|can) your (mr|mrs|ms),
    your [new] (*er|*or|*ist|man|lad|girl) (says|wants), (his|her) assignment`,
  nl: `^ jullie _ (heeft|wil|doet), die _ van (jullie|jou), (jullie|onze) uitzendkracht,
    (haar|zijn) opdracht, opdracht van _ loopt`,
});

/** Ends a task with a party that only a pronoun names. */
export const PRONOUN_PARTY = new Vocabulary({
  en: '(to|with|from|for) them',
  nl: '(aan|bij|met|naar) (ze|hen)',
});

/** A thing whose owner only a pronoun names. */
export const PRONOUN_OWNER = new Vocabulary({
  en: '(his|her) (number|name|details|address)',
  nl: '(zijn|haar) (nummer|naam|gegevens|adres)',
});

export const FOR_LISTENER = new Vocabulary({ en: 'for you', nl: 'voor (je|jou|u|jullie)' });

/** A pronoun that does not stand for the one party that is contacted. */
export const NON_PARTY_PRONOUN = new Vocabulary({
  en: 'for (him|her), of them, them (both|all)',
  nl: 'voor (hem|haar), (ze|hen) (allebei|allemaal)',
});
