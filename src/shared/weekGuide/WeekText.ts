import type { MessageDescriptor } from '@lingui/core';
import type { FactSourceId } from './factSources';

/** A paragraph, with the source of each fact in it. */
export interface Passage {
  text: MessageDescriptor;
  sourceIds: FactSourceId[];
}

/** Every field holds for one baby and for twins, unless `twins` says that the page is for one baby. */
export interface WeekText {
  week: number;
  /** One line, which Today also shows. It restates a fact of a passage. */
  headline: MessageDescriptor;
  baby: Passage;
  mother: Passage;
  /** Required where a passage names a symptom that is also a warning sign. */
  warning?: Passage;
  /** Shown only with twins. */
  twins?: Passage;
}
