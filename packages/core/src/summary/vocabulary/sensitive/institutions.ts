import type { TermList } from './TermList';

/** Organizations whose name alone shows why somebody deals with them. */
export const INSTITUTIONS: TermList = {
  shared: `coc, transvisie, rutgers, coa, vluchtelingenwerk, parnassia, altrecht, arkin, mentrum,
    lentis, tactus, novadic*, iriszorg, brijder, pieter baan*, exodus, slachtofferhulp, lbio, cjib,
    syncasso, ggn, flanderijn, intrum, bartimeus, kentalis, antoni van leeuwenhoek, maartenskliniek`,
  en: `stonewall, turning point, samaritans, macmillan, camhs, moorfields, broadmoor, the priory,
    (alcoholics|narcotics|gamblers) anonymous, womens aid, victim support, nacro, stepchange,
    official receiver, unison, gmb, usdaw`,
  nl: '',
};
