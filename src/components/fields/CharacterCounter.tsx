import type { ReactElement } from 'react';
import { AppText } from '@/src/components/text/AppText';
import { formatInteger } from '@/src/shared/i18n/numbers';
import { countCharacters } from '@/src/shared/i18n/textInput';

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
