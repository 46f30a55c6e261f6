/** Verbs that send information, and need no particle. */
export const MESSAGING_VERBS = new Set(
  `send resend forward email mail text whatsapp upload sturen opsturen toesturen terugsturen
  doorsturen bezorgen mailen doormailen appen uploaden`.split(/\s+/),
);

/** Verbs that hand over a thing, and need no particle. */
export const DELIVERY_VERBS = new Set(
  'bring deliver return brengen terugbrengen meenemen inleveren'.split(' '),
);

const VERBS_BY_OBJECT = {
  'the document': 'sign countersign scan print photograph',
  'the item': 'bring collect fetch pick drop deliver return hand post order',
  'the amount': 'pay refund reimburse credit',
  'the error': 'correct fix',
  'the situation': 'explain mention report flag',
  'the arrangement': 'confirm square propose',
  'what was discussed': 'do arrange record',
  'het document': 'tekenen ondertekenen scannen inscannen printen',
  'de spullen': 'brengen terugbrengen ophalen meenemen inleveren bestellen',
  'het bedrag': 'overmaken betalen uitbetalen terugbetalen storten factureren verrekenen',
  'de fout': 'corrigeren verbeteren rechtzetten',
  'de situatie': 'uitleggen melden',
  'het besprokene': 'regelen',
};

/** What a to-do names as a verb's object when the call only says "it". */
export const GENERAL_OBJECTS = new Map(
  Object.entries(VERBS_BY_OBJECT).flatMap(([object, verbs]) =>
    verbs.split(' ').map((verb) => [verb, object] as const),
  ),
);
