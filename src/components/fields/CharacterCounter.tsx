import type { ReactElement } from 'react';
import { AppText } from '@/src/components/text/AppText';
import { countCharacters } from '@/src/shared/domain/text';
import { formatInteger } from '@/src/shared/formatting/numbers';

interface CharacterCounterProps {
  text: string;
  limit: number;
}

export function CharacterCounter({ text, limit }: CharacterCounterProps): ReactElement {
  const characterCount = countCharacters(text);
  return (
    <AppText variant="caption" color={characterCount > limit ? 'danger' : 'textSecondary'} align="right">
      {`${formatInteger(characterCount)} / ${formatInteger(limit)}`}
    </AppText>
  );
}
