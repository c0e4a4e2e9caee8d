import { useState } from 'react';
import { useToday } from '@/src/shared/dates/useToday';
import { resolveDating, type Dating, type DatingInput } from './dating';
import { formatDatingError } from './datingText';

export interface DatingForm {
  input: DatingInput;
  /** Null while the input is incomplete or refused. */
  dating: Dating | null;
  /** A missing date is reported only after a submit. */
  error: string | undefined;
  updateInput: (changes: Partial<DatingInput>) => void;
  /** Calls `onValid` with the dating, or reveals the error. */
  submitForm: (onValid: (dating: Dating) => void) => void;
}

export function useDatingForm(initialInput: DatingInput): DatingForm {
  const today = useToday();
  const [input, setInput] = useState(initialInput);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { dating, error } = resolveDating(input, today);
  const isErrorVisible = isSubmitted || input.dates[input.method] !== initialInput.dates[input.method];
  return {
    input,
    dating,
    error: isErrorVisible && error !== null ? formatDatingError(input.method, error) : undefined,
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
