/** The parts of a preview page. It stands for paper, so it follows neither the theme nor the system's text size. */
import { createContext, useContext, useId, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, Text, View, type TextProps } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { StoredPhoto } from '@/src/components/diary/StoredPhoto';
import { getFontStyle, type TextVariant } from '@/src/components/text/typography';
import type { BookPhoto } from '@/src/shared/book/Book';
import { PAGE_FORMAT, TEXT_WIDTH } from '@/src/shared/book/pageFormat';
import { LIGHT_PALETTE, type ColorName } from '@/src/shared/theme/palette';

const PHOTO_RADIUS = 4;

/** The points on the screen for each point of the printed page. */
export const PageScaleContext = createContext(1);

export function usePageScale(): number {
  return useContext(PageScaleContext);
}

interface PageProps {
  isCentered?: boolean;
  /** Makes the sheet no taller than its content. */
  isFitted?: boolean;
  children: ReactNode;
}

/** A sheet, which grows beyond one page if its content does. */
export function Page({ isCentered = false, isFitted = false, children }: PageProps): ReactElement {
  const scale = usePageScale();
  const { width, height, margin } = PAGE_FORMAT;
  const size = {
    width: width * scale,
    minHeight: isFitted ? 0 : height * scale,
    padding: margin * scale,
    gap: 6 * scale,
  };
  return <View style={[styles.page, isCentered && styles.centered, size]}>{children}</View>;
}

interface PageTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Replaces the variant's font size, in points of the printed page. */
  size?: number;
  isCentered?: boolean;
}

export function PageText({
  variant = 'caption',
  color = 'textPrimary',
  size,
  isCentered = true,
  ...textProps
}: PageTextProps): ReactElement {
  const scale = usePageScale();
  const { fontSize, lineHeight, ...font } = getFontStyle(variant, 1);
  const factor = (scale * (size ?? fontSize)) / fontSize;
  const style = { ...font, fontSize: fontSize * factor, lineHeight: lineHeight * factor };
  return (
    <Text
      allowFontScaling={false}
      style={[style, { color: LIGHT_PALETTE[color] }, isCentered && styles.centeredText]}
      {...textProps}
    />
  );
}

interface PageIllustrationProps {
  svg: string;
  /** In points of the printed page. */
  size: number;
}

export function PageIllustration({ svg, size }: PageIllustrationProps): ReactElement {
  const scaledSize = size * usePageScale();
  // A document resolves a duplicate id to the first drawing, which has no gradient while its screen is hidden.
  const uniqueSvg = svg.replaceAll('-womb', useId());
  return (
    <View aria-hidden style={styles.illustration}>
      <SvgXml xml={uniqueSvg} width={scaledSize} height={scaledSize} />
    </View>
  );
}

interface PagePhotoProps {
  photo: BookPhoto;
  /** Crops the photo to this ratio. */
  aspectRatio?: number;
}

export function PagePhoto({ photo, aspectRatio }: PagePhotoProps): ReactElement {
  const scale = usePageScale();
  const size = {
    width: photo.widthFraction * TEXT_WIDTH * scale,
    aspectRatio: aspectRatio ?? photo.width / photo.height,
    borderRadius: PHOTO_RADIUS * scale,
  };
  return (
    <View accessible role="img" aria-label={photo.description} style={[styles.photo, size]}>
      <StoredPhoto fileName={photo.fileName} contentFit="cover" />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: LIGHT_PALETTE.surface },
  centered: { alignItems: 'center', justifyContent: 'center' },
  centeredText: { textAlign: 'center' },
  illustration: { marginBottom: '4%' },
  photo: { overflow: 'hidden', backgroundColor: LIGHT_PALETTE.background },
});
