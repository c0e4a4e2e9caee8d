import { t } from '@lingui/core/macro';
import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/src/components/buttons/IconButton';
import { ScreenHeader } from '@/src/components/headers/ScreenHeader';
import { QueryFallback } from '@/src/components/status/QueryFallback';
import { AppText } from '@/src/components/text/AppText';
import { splitIntoPages } from '@/src/shared/book/bellySequence';
import type { BookSection } from '@/src/shared/book/Book';
import { buildSections } from '@/src/shared/book/buildBook';
import { PAGE_FORMAT } from '@/src/shared/book/pageFormat';
import { useBook, type OpenBook } from '@/src/shared/book/useBook';
import type { RootScreenProps } from '@/src/shared/navigation/routeParams';
import { SPACING } from '@/src/shared/theme/metrics';
import { useTheme } from '@/src/shared/theme/useTheme';
import { CoverPage } from './pages/CoverPage';
import { PageScaleContext } from './pages/Page';
import { BellySequencePage, WelcomePage } from './pages/PhotoPages';
import { ChapterOpeningPage, DedicationPage, EntryPage, TitlePage } from './pages/TextPages';

/** Returns the sheets of `section`, or without it those at the front of the book. */
function listSheets({ book, coverPhoto }: OpenBook, section: BookSection | undefined): ReactElement[] {
  switch (section?.type) {
    case undefined:
      return [
        <CoverPage key="cover" book={book} photo={coverPhoto} />,
        <TitlePage key="title" book={book} />,
        ...(book.dedication ? [<DedicationPage key="dedication" book={book} />] : []),
      ];
    case 'chapter':
      return [
        <ChapterOpeningPage key="opening" chapter={section} />,
        ...section.entries.map((entry) => <EntryPage key={entry.id} entry={entry} />),
      ];
    case 'belly':
      return splitIntoPages(section).map((_photos, index) => (
        <BellySequencePage key={index} sequence={section} pageIndex={index} />
      ));
    case 'birth':
      return [<WelcomePage key="birth" page={section} />];
  }
}

interface SectionPagerProps {
  openBook: OpenBook;
  initialSectionId: string | undefined;
}

function SectionPager({ openBook, initialSectionId }: SectionPagerProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const scale = Math.min((useWindowDimensions().width - 2 * SPACING.lg) / PAGE_FORMAT.width, 1);
  const sections = buildSections(openBook.records, openBook.preferences);
  // -1 is the front of the book.
  const [index, setIndex] = useState(sections.findIndex(({ id }) => id === initialSectionId));
  const section = sections[index];
  return (
    <PageScaleContext value={scale}>
      <FlatList
        key={index}
        tabIndex={0}
        data={listSheets(openBook, section)}
        initialNumToRender={3}
        windowSize={5}
        contentContainerStyle={styles.sheets}
        renderItem={({ item }) => <View style={{ boxShadow: `0 4px 12px ${colors.shadow}` }}>{item}</View>}
      />
      <View
        style={[
          styles.footer,
          {
            backgroundColor: colors.surface,
            borderColor: colors.surfaceTint,
            paddingBottom: insets.bottom + SPACING.sm,
          },
        ]}
      >
        <IconButton
          icon="chevron-left"
          label={t`Previous chapter`}
          isDisabled={index < 0}
          onPress={() => setIndex(index - 1)}
        />
        <AppText role="heading" variant="label" align="center" maxScale={1.4} style={styles.sectionTitle}>
          {section?.title ?? t`Cover`}
        </AppText>
        <IconButton
          icon="chevron-right"
          label={t`Next chapter`}
          isDisabled={index >= sections.length - 1}
          onPress={() => setIndex(index + 1)}
        />
      </View>
    </PageScaleContext>
  );
}

/** The whole book, one section at a time. A reader or the printer breaks its pages differently. */
export function BookPreviewScreen({ route }: RootScreenProps<'BookPreview'>): ReactElement {
  const bookQuery = useBook();
  return (
    <>
      <ScreenHeader title={t`Preview`} exit="back" />
      {bookQuery.data ? (
        <SectionPager openBook={bookQuery.data} initialSectionId={route.params?.sectionId} />
      ) : (
        <QueryFallback query={bookQuery} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  sheets: { alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.lg },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    borderTopWidth: 1,
  },
  sectionTitle: { flex: 1 },
});
