import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/src/components/text/AppText';
import { splitByDirection } from '@/src/shared/i18n/paragraphDirection';

interface DirectionalTextProps extends Omit<ComponentProps<typeof AppText>, 'children' | 'style'> {
  text: string;
}

/** The user's text, with each paragraph in its own direction. A single `Text` aligns all of them alike. */
export function DirectionalText({ text, ...textProps }: DirectionalTextProps): ReactElement {
  return (
    <View>
      {splitByDirection(text).map((block, index) => (
        <AppText key={index} style={styles[block.direction]} {...textProps}>
          {block.text}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  ltr: { writingDirection: 'ltr', textAlign: 'left' },
  rtl: { writingDirection: 'rtl', textAlign: 'right' },
});
