import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BELLY_ASPECT_RATIO, splitIntoPages } from '@/src/shared/book/bellySequence';
import type { BellySequence, BirthPage } from '@/src/shared/book/Book';
import { LIGHT_PALETTE } from '@/src/shared/theme/palette';
import { Page, PageIllustration, PagePhoto, PageText } from './Page';

interface BellySequencePageProps {
  sequence: BellySequence;
  pageIndex: number;
}

export function BellySequencePage({ sequence, pageIndex }: BellySequencePageProps): ReactElement {
  const { title, columnCount } = sequence;
  return (
    <Page>
      {pageIndex === 0 && <PageText variant="title">{title}</PageText>}
      <View style={styles.grid}>
        {splitIntoPages(sequence)[pageIndex]?.map((photo) => (
          <View key={photo.caption} style={[styles.cell, { width: `${Math.floor(100 / columnCount)}%` }]}>
            <PagePhoto photo={photo} aspectRatio={BELLY_ASPECT_RATIO} />
            <PageText variant="small" color="textSecondary">
              {photo.caption}
            </PageText>
          </View>
        ))}
      </View>
    </Page>
  );
}

export function WelcomePage({ page }: { page: BirthPage }): ReactElement {
  return (
    <Page isCentered>
      {page.photo ? (
        <PagePhoto photo={page.photo} />
      ) : (
        <PageIllustration svg={page.illustration.svg} size={180} />
      )}
      <View style={styles.greeting}>
        <PageText variant="body" color="textSecondary">
          {page.title}
        </PageText>
        <PageText variant="title" size={34}>
          {page.names}
        </PageText>
        <PageText color="textSecondary">{page.dateline}</PageText>
      </View>
      {page.babies.map(({ name, figures }, index) => (
        <View key={index} style={styles.baby}>
          {name && (
            <PageText variant="small" color="accent">
              {name}
            </PageText>
          )}
          <View style={styles.figures}>
            {figures.map(({ value, label }) => (
              <View key={label} style={styles.figure}>
                <PageText variant="heading">{value}</PageText>
                <PageText variant="small" color="textSecondary">
                  {label}
                </PageText>
              </View>
            ))}
          </View>
        </View>
      ))}
    </Page>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { alignItems: 'center', marginTop: '2%' },
  greeting: { marginVertical: '3%' },
  baby: {
    alignSelf: 'stretch',
    paddingTop: '3%',
    borderTopWidth: 1,
    borderColor: LIGHT_PALETTE.progressTrack,
  },
  figures: { flexDirection: 'row' },
  figure: { flex: 1 },
});
