import type { ComponentProps, ReactElement } from 'react';
import { Text } from 'react-native';
import { AppText } from '@/src/components/text/AppText';
import { getTextDirection } from '@/src/shared/i18n/paragraphDirection';
import { splitAtMatches } from '@/src/shared/search/matchText';
import { useTheme } from '@/src/shared/theme/useTheme';

interface HighlightedTextProps extends Omit<ComponentProps<typeof AppText>, 'children' | 'style'> {
  text: string;
  /** Folded search terms. */
  terms: string[];
}

/** A match keeps its font, because a change of font would break the joins of Arabic and Indic letters. */
export function HighlightedText({ text, terms, ...textProps }: HighlightedTextProps): ReactElement {
  const { colors } = useTheme();
  const matchStyle = { color: colors.panelStart, backgroundColor: colors.panelProgress };
  const writingDirection = getTextDirection(text) ?? 'ltr';

  return (
    <AppText
      align={writingDirection === 'rtl' ? 'right' : 'left'}
      style={{ writingDirection }}
      {...textProps}
    >
      {splitAtMatches(text, terms).map((segment, index) =>
        segment.isMatch ? (
          <Text key={index} testID="search-match" style={matchStyle}>
            {segment.text}
          </Text>
        ) : (
          segment.text
        ),
      )}
    </AppText>
  );
}
