import { useState } from 'react';
import { getEnclosingRange, type DateRange } from '@/src/shared/dates/calendarDate';
import { useToday } from '@/src/shared/dates/useToday';
import {
  DEFAULT_DATING_INPUT,
  getMethodDateRanges,
  resolveDating,
  type Dating,
  type DatingInput,
} from './dating';
import { formatDatingError } from './datingText';
import { getDueDateRanges } from './dueDateRanges';
import type { Pregnancy } from './pregnancyRecord';
import { usePregnancies } from './usePregnancy';

export interface DatingForm {
  input: DatingInput;
  /** The dates that the method's picker offers. */
  range: DateRange;
  /** Null while the input is incomplete or refused. */
  dating: Dating | null;
  /** A missing date is reported only after a submit. */
  error: string | undefined;
  updateInput: (changes: Partial<DatingInput>) => void;
  /** Calls `onValid` with the dating, or reveals the error. */
  submitForm: (onValid: (dating: Dating) => void) => void;
}

/** The form for the due date of `pregnancy`, or of a new one if it is null. */
export function useDatingForm(pregnancy: Pregnancy | null, initialInput = DEFAULT_DATING_INPUT): DatingForm {
  const today = useToday();
  const dueDateRanges = getDueDateRanges(usePregnancies().data ?? [], pregnancy?.id ?? null, today);
  const [input, setInput] = useState(initialInput);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { dating, error } = resolveDating(input, dueDateRanges, today);
  const isErrorVisible = error !== null && (isSubmitted || error.code !== 'missingDate');

  return {
    input,
    range: getEnclosingRange(getMethodDateRanges(input, dueDateRanges, today)),
    dating,
    error: isErrorVisible ? formatDatingError(input.method, error) : undefined,
    updateInput(changes) {
      setInput({ ...input, ...changes });
      setIsSubmitted(false);
    },
    submitForm(onValid) {
      setIsSubmitted(true);
      if (dating) onValid(dating);
    },
  };
}
