import { Vocabulary } from './Vocabulary';

/** Words between two values that belong to the second one. */
export const VALUE_LEAD_IN = new Vocabulary({
  en: `and, and (want|need|would like), but, or, so, then, now, only, from, on, by, at, in, the, to, for, until, about,
    around, maybe, ideally, preferably, rather, up to, at least, at most, (more|longer|less) than,
    no, sorry, actually, wait, say, make (it|that), i mean, instead of, rather than, except`,
  nl: `en, en (wil|zoek), maar, of, dus, dan, nu, alleen, vanaf, per, op, om, in, de, het, naar, voor, tot,
    ongeveer, misschien, [het] liefst, liever, pas, minimaal, minstens, hooguit, maximaal,
    (meer|langer|minder) dan, nee, sorry, eigenlijk, wacht, zeg, doe, geen, in plaats van, behalve`,
});

/** Between two values, opens the thing that the second belongs to: "and a library job for 28". */
export const NEXT_ITEM = new Vocabulary({
  en: '(and|or) (a|an|the|one) _',
  nl: '(en|of) (een|de|het|eentje) _',
});

/** The whole text between two values, when it denies the second: "32, not 40". */
export const CONTRAST = new Vocabulary({
  en: `^ [(a|per) week|only] [and|but|so] [definitely|certainly|just] (not|never) [on|in|at|from]
    [the] $`,
  nl: '^ [per week|wel] [en|maar|dus|alleen] [zeker|liever] niet [op|in|per|vanaf] [de|het] $',
});

export const CONTRAST_START = new Vocabulary({
  en: 'but, so',
  nl: 'maar, dus',
});

/** Opens a new statement about the value that follows it. */
export const RESTART = new Vocabulary({
  en: `(so|ideally|preferably|max|maximum|at most|say|maybe|more like|now|only|just) [about|around
    |from|on]`,
  nl: `(dus|[het] liefst|liever|maximaal|max|hooguit|hoogstens|zeg|misschien|eerder|pas|wel) [zon
    |ongeveer|vanaf|per|op]`,
});

/** A negative remark that needs no value after it. */
export const COMPLETE_REJECTION = new Vocabulary({
  en: `too (much|many|far|long|little|few|early|late|soon), not (far|much|long|fulltime|full time
    |sure|yet|anymore|exactly), (that|it) (does|will) not work, not (know|mind|care|matter)`,
  nl: `te (veel|ver|lang|weinig|vroeg|laat|snel),
    niet (ver|zo ver|veel|zoveel|lang|zo lang|precies|zeker), (niet|geen) (fulltime|auto|rijbewijs
    |idee|opzegtermijn|werk), dat (lukt|gaat|kan|red ik|wil ik) niet`,
});

export const COMPLETE_APPROVAL = new Vocabulary({
  en: `(is|are|be) [also|still|really] (okay|ok|fine|good|great|perfect|enough|plenty|possible
    |ideal|better|best)`,
  nl: `(is|zijn) [ook|nog|wel|echt] (oke|goed|prima|perfect|genoeg|mogelijk|ideaal|beter|best
    |mooi), (kan|lukt|past) [ik] [nog] wel`,
});
