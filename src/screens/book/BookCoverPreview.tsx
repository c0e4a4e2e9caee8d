import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { getBookTitle } from '@/src/shared/book/bookText';
import { buildCoverImage } from '@/src/shared/book/illustrations';
import { usePregnancy } from '@/src/shared/pregnancy/usePregnancy';
import { useTheme } from '@/src/shared/theme/useTheme';

/** A miniature of the EPUB's own cover. */
export function BookCoverPreview(): ReactElement {
  const { colors } = useTheme();
  const cover = buildCoverImage(getBookTitle(usePregnancy()), '');
  return (
    <View aria-hidden style={[styles.book, { boxShadow: `0 6px 16px ${colors.shadow}` }]}>
      <SvgXml xml={cover.source} width={140} height={210} />
    </View>
  );
}

const styles = StyleSheet.create({
  book: { overflow: 'hidden', borderRadius: 3, borderTopRightRadius: 10, borderBottomRightRadius: 10 },
});
