import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BirthPortrait } from '@/src/components/pregnancy/BirthPortrait';
import { AppText } from '@/src/components/text/AppText';
import { RADIUS, SPACING } from '@/src/shared/theme/metrics';
import { useTheme } from '@/src/shared/theme/useTheme';
import { PicturePhoto } from './PicturePhoto';

const EMBLEM_SIZE = 176;

/** A longer heading takes the smaller type. */
const MAX_DISPLAY_HEADING_LENGTH = 10;
const MAX_TITLE_HEADING_LENGTH = 36;

function getHeadingVariant({ length }: string): 'display' | 'title' | 'heading' {
  if (length <= MAX_DISPLAY_HEADING_LENGTH) return 'display';
  return length <= MAX_TITLE_HEADING_LENGTH ? 'title' : 'heading';
}

interface BirthAnnouncementProps {
  /** Without it, the picture shows the emblem. */
  photoFileName?: string;
  heading: string;
  dateLine: string;
  figureLines: string[];
}

/** The photo stands in an arch, which takes the height that the text leaves. */
export function BirthAnnouncement({
  photoFileName,
  heading,
  dateLine,
  figureLines,
}: BirthAnnouncementProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.announcement}>
      {photoFileName === undefined ? (
        <BirthPortrait fileName={null} size={EMBLEM_SIZE} />
      ) : (
        <View style={[styles.arch, { borderColor: colors.moonlight }]}>
          <View style={styles.photo}>
            <PicturePhoto fileName={photoFileName} contentFit="cover" />
          </View>
        </View>
      )}
      <AppText color="onPanelSecondary" style={styles.greeting}>{t`Welcome`}</AppText>
      <AppText variant={getHeadingVariant(heading)} color="onPanel" align="center">
        {heading}
      </AppText>
      <AppText color="onPanelSecondary" align="center">
        {dateLine}
      </AppText>
      {figureLines.map((line, index) => (
        <AppText
          key={index}
          variant={figureLines.length > 1 ? 'captionLabel' : 'label'}
          color="moonlight"
          align="center"
        >
          {line}
        </AppText>
      ))}
    </View>
  );
}

const ARCH_WIDTH = 244;
const ARCH_INSET = 5;

const styles = StyleSheet.create({
  announcement: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  arch: {
    flex: 1,
    width: ARCH_WIDTH,
    marginTop: SPACING.xs,
    padding: ARCH_INSET - 1,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    borderTopLeftRadius: ARCH_WIDTH / 2,
    borderTopRightRadius: ARCH_WIDTH / 2,
  },
  photo: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: RADIUS.card - ARCH_INSET,
    borderTopLeftRadius: ARCH_WIDTH / 2 - ARCH_INSET,
    borderTopRightRadius: ARCH_WIDTH / 2 - ARCH_INSET,
  },
  greeting: { marginTop: SPACING.md },
});
