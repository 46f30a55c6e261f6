import type { Language } from '../../documents';
import type { Side } from '../conversation/Conversation';
import type { VerbClass } from './verbs';
import { Vocabulary } from './Vocabulary';

/**
 * - commitment: the speaker will act
 * - offer: the speaker will act if the listener wants it
 * - request: the listener will act unless they refuse
 * - need: the listener will act if they say so
 * - mention: the speaker names work of their own, which a later clause may agree on
 */
export type SpeechActKind = 'commitment' | 'offer' | 'request' | 'need' | 'mention';

/** A way to put a speech act. */
export interface Frame {
  kind: SpeechActKind;
  marker: Vocabulary;
  /**
   * Where the main verb is: after the marker ("I will | send"), inside it ("ik stuur"), or nowhere,
   * in which case it is given ("you will get" means "send"). An unlisted verb is inside the marker too.
   */
  verb: 'following' | 'inside' | 'unlisted' | Record<Language, string>;
  /** The marker also fits a habit or the present moment, so the clause must point to the future. */
  isAmbiguous?: boolean;
  /** The marker promises something only between a document and a date: "the quote follows on Monday". */
  needsDocumentAndDate?: boolean;
  /** In a question the marker promises nothing: "wanneer wordt het pakket bezorgd?". */
  needsStatement?: boolean;
  /** The only side in whose speech the marker counts. */
  side?: Side;
  /** The only classes of verb that make the marker a speech act. */
  verbClasses?: VerbClass[];
}
