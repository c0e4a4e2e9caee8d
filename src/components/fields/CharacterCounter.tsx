import type { ReactElement } from 'react';
import { AppText } from '@/src/components/text/AppText';
import { formatInteger } from '@/src/shared/i18n/numbers';
import { countCharacters } from '@/src/shared/i18n/textInput';

const VISIBLE_FROM_FRACTION = 0.8;

interface CharacterCounterProps {
  text: string;
  limit: number;
}

/** Renders nothing until `text` nears `limit`. */
export function CharacterCounter({ text, limit }: CharacterCounterProps): ReactElement | null {
  const characterCount = countCharacters(text);
  if (characterCount < VISIBLE_FROM_FRACTION * limit) return null;
  return (
    <AppText variant="caption" color={characterCount > limit ? 'danger' : 'textSecondary'} align="right">
      {`${formatInteger(characterCount)} / ${formatInteger(limit)}`}
    </AppText>
  );
}
