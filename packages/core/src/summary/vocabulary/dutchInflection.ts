/** Dutch first-person forms that the spelling rules in `getDutchStem` do not give. */
const IRREGULAR_STEMS = new Map(
  Object.entries({
    doen: 'doe',
    gaan: 'ga',
    slaan: 'sla',
    komen: 'kom',
    houden: 'hou',
    appen: 'app',
    whatsappen: 'whatsapp',
    updaten: 'update',
    regelen: 'regel',
    koppelen: 'koppel',
    handelen: 'handel',
    onderhandelen: 'onderhandel',
    verzamelen: 'verzamel',
    leveren: 'lever',
    openen: 'open',
    verwijderen: 'verwijder',
    benaderen: 'benader',
    herinneren: 'herinner',
    veranderen: 'verander',
    verbeteren: 'verbeter',
    kopieren: 'kopieer',
    verifieren: 'verifieer',
  }),
);

export function getDutchStem(infinitive: string): string {
  const base = infinitive.slice(0, -2);
  if (base.endsWith('eken') && base.length > 4) return base;
  return (
    IRREGULAR_STEMS.get(infinitive) ??
    base
      .replace(/([^aeiou])([aeou])([^aeiouw])$/, '$1$2$2$3')
      .replace(/([^aeiou])\1$/, '$1')
      .replace(/v$/, 'f')
      .replace(/z$/, 's')
  );
}

/** Applies the spelling rules in reverse, for a verb that is not listed: "speel" gives "spelen". */
export function getDutchInfinitive(stem: string): string {
  const irregular = [...IRREGULAR_STEMS].find(([, irregularStem]) => irregularStem === stem);
  if (irregular) return irregular[0];
  // "Regel" ends unstressed; "vertel" is a prefix and a stressed syllable.
  const root = stem.replace(/^(be|ver|her|ont)/, '');
  if (/[aeiou].*[^aeiou](e[lrn]|ig)$/.test(root)) return `${stem}en`;
  if (/(^|[^aeiou])[aeiou][^aeiouwxy]$/.test(stem)) return `${stem}${stem.slice(-1)}en`;
  const base = stem.replace(/([aeou])\1([^aeiou])$/, '$1$2');
  return `${base.replace(/([aeiouj])f$/, '$1v').replace(/([aeiouj])s$/, '$1z')}en`;
}

/** Returns the regular past participle: "op+sturen" gives "opgestuurd". */
export function getDutchParticiple(verb: string): string {
  const [base = '', particle = ''] = verb.split('+').reverse();
  const stem = getDutchStem(base);
  const prefix = /^(be|ver|onder|her)\w*[aeiou]/.test(stem) ? '' : 'ge';
  if (/[dt]$/.test(stem)) return particle + prefix + stem;
  return particle + prefix + stem + (/([kfsp]|ch)en$/.test(base) ? 't' : 'd');
}
