import { t } from '@lingui/core/macro';
import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { PressableView } from '@/src/components/buttons/PressableView';
import { AfterFirstFrame } from '@/src/components/layout/AfterFirstFrame';
import type { BookSection } from '@/src/shared/book/Book';
import { buildSections } from '@/src/shared/book/buildBook';
import { PAGE_FORMAT } from '@/src/shared/book/pageFormat';
import type { OpenBook } from '@/src/shared/book/useBook';
import { useRootNavigation } from '@/src/shared/navigation/useRootNavigation';
import { SPACING } from '@/src/shared/theme/metrics';
import { LIGHT_PALETTE } from '@/src/shared/theme/palette';
import { useTheme } from '@/src/shared/theme/useTheme';
import { CoverPage } from './pages/CoverPage';
import { PageScaleContext, usePageScale } from './pages/Page';
import { BellySequencePage, WelcomePage } from './pages/PhotoPages';
import { ChapterOpeningPage, DedicationPage, EntryPage, TitlePage } from './pages/TextPages';

/** A page's width as a fraction of the window's height. */
const WIDTH_FRACTION = 0.228;

interface PageThumbnailProps {
  title: string;
  sectionId?: string;
  children: ReactNode;
}

function PageThumbnail({ title, sectionId, children }: PageThumbnailProps): ReactElement {
  const { colors } = useTheme();
  const navigation = useRootNavigation();
  const height = PAGE_FORMAT.height * usePageScale();
  return (
    <PressableView
      aria-label={t`Preview: ${title}`}
      onPress={() => navigation.navigate('BookPreview', { sectionId })}
      style={[styles.thumbnail, { boxShadow: `0 6px 14px ${colors.shadow}` }]}
    >
      <View aria-hidden style={[styles.thumbnail, styles.clip, { height }]}>
        {children}
      </View>
    </PressableView>
  );
}

function SectionThumbnails({ section }: { section: BookSection }): ReactElement {
  const { id, title } = section;
  if (section.type !== 'chapter') {
    return (
      <PageThumbnail title={title} sectionId={id}>
        {section.type === 'birth' ? (
          <WelcomePage page={section} />
        ) : (
          <BellySequencePage sequence={section} pageIndex={0} />
        )}
      </PageThumbnail>
    );
  }
  const entry = section.entries.find(({ photoRows }) => photoRows.length > 0) ?? section.entries[0];
  return (
    <>
      <PageThumbnail title={title} sectionId={id}>
        <ChapterOpeningPage chapter={section} />
      </PageThumbnail>
      {entry && (
        <PageThumbnail title={entry.title || entry.dateline} sectionId={id}>
          <EntryPage entry={entry} />
        </PageThumbnail>
      )}
    </>
  );
}

/** The special pages and the last month. */
function SampleThumbnails({ openBook: { records, preferences } }: { openBook: OpenBook }): ReactElement[] {
  const sections = buildSections(records, preferences);
  const months = sections.filter((section) => section.type === 'chapter' && section.weekRange !== null);
  const samples = [...sections.filter(({ type }) => type !== 'chapter'), ...months.slice(-1)];
  return samples.map((section) => <SectionThumbnails key={section.id} section={section} />);
}

interface BookPageStripProps {
  openBook: OpenBook;
  coverRef: Ref<View>;
}

/** The cover and one page of each kind. Each opens the preview at its section. */
export function BookPageStrip({ openBook, coverRef }: BookPageStripProps): ReactElement {
  const { book, coverPhoto } = openBook;
  // A fractional width would show a line of paper beside the cover.
  const scale = Math.round(useWindowDimensions().height * WIDTH_FRACTION) / PAGE_FORMAT.width;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.pages}
    >
      <PageScaleContext value={scale}>
        <PageThumbnail title={t`Cover`}>
          <CoverPage ref={coverRef} book={book} photo={coverPhoto} />
        </PageThumbnail>
        <AfterFirstFrame>
          {/* A quiet book shows none of its content unasked. */}
          {!book.isQuiet && <SampleThumbnails openBook={openBook} />}
          <PageThumbnail title={t`Title page`}>
            <TitlePage book={book} />
          </PageThumbnail>
          {book.dedication !== '' && (
            <PageThumbnail title={t`Dedication`}>
              <DedicationPage book={book} />
            </PageThumbnail>
          )}
        </AfterFirstFrame>
      </PageScaleContext>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg, marginBottom: -SPACING.md },
  pages: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: 20 },
  thumbnail: { borderRadius: 3, borderTopRightRadius: 10, borderBottomRightRadius: 10 },
  clip: { overflow: 'hidden', backgroundColor: LIGHT_PALETTE.surface },
});
