import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { NightPanel } from '@/src/components/cards/NightPanel';
import { AppText } from '@/src/components/text/AppText';
import type { BabyFields } from '@/src/shared/babies/babyRecord';
import { formatBabyLabel } from '@/src/shared/babies/babyText';
import { formatBirthHeading, listBirthFigures, type BirthFigure } from '@/src/shared/babies/birthText';
import { useActiveBabies } from '@/src/shared/babies/useBabies';
import type { IsoDate } from '@/src/shared/dates/calendarDate';
import { formatFullDate, formatTime } from '@/src/shared/dates/dateText';
import { useLocalClock } from '@/src/shared/dates/useToday';
import { getBirthEntryId } from '@/src/shared/diary/birthEntry';
import { useDiaryEntry } from '@/src/shared/diary/useDiary';
import { joinDetails } from '@/src/shared/i18n/textFormat';
import { formatWeekLabel } from '@/src/shared/pregnancy/gestationLabels';
import { usePregnancy } from '@/src/shared/pregnancy/usePregnancy';
import { useSettings } from '@/src/shared/settings/useSettings';
import { SPACING } from '@/src/shared/theme/metrics';
import { useTheme } from '@/src/shared/theme/useTheme';
import { BirthPortrait } from './BirthPortrait';

/** A longer heading takes the smaller type. */
const MAX_DISPLAY_NAME_LENGTH = 10;

interface BirthFiguresProps {
  figures: BirthFigure[];
}

function BirthFigures({ figures }: BirthFiguresProps): ReactElement {
  return (
    <View style={styles.figures}>
      {figures.map(({ value, label }) => (
        <View key={label} accessible style={styles.figure}>
          <AppText variant="heading" color="onPanel" maxScale={1.4}>
            {value}
          </AppText>
          <AppText variant="caption" color="onPanelSecondary" maxScale={1.4}>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

interface BirthPanelProps {
  birthDate: IsoDate;
}

/** The welcome: the birth's photo, the names, and each baby's figures. */
export function BirthPanel({ birthDate }: BirthPanelProps): ReactElement {
  const { colors } = useTheme();
  const pregnancy = usePregnancy();
  const { weightUnit } = useSettings();
  const { uses24HourClock } = useLocalClock();
  const babies = useActiveBabies();
  const photo = useDiaryEntry(getBirthEntryId(pregnancy.id)).data?.photos[0];
  const isTwins = babies.length > 1;
  const heading = formatBirthHeading(babies);
  const weekLabel = formatWeekLabel(pregnancy, birthDate);
  const singleBirthTime = !isTwins && babies[0]?.birthTime;

  /** One baby's time is beside the date, and the week of twins is. */
  function listFigures(baby: BabyFields): BirthFigure[] {
    const options = { weightUnit, uses24HourClock };
    if (isTwins) return listBirthFigures(baby, options);
    return [
      ...listBirthFigures({ ...baby, birthTime: null }, options),
      { value: weekLabel, label: t`born at` },
    ];
  }

  return (
    <NightPanel style={styles.panel}>
      <View style={styles.introduction}>
        <BirthPortrait fileName={photo?.fileName ?? null} size={isTwins ? 148 : 176} />
        <AppText color="onPanelSecondary" style={styles.greeting}>{t`Welcome`}</AppText>
        <AppText
          role="heading"
          variant={heading.length > MAX_DISPLAY_NAME_LENGTH ? 'title' : 'display'}
          color="onPanel"
          align="center"
          maxScale={1.1}
        >
          {heading}
        </AppText>
        <AppText color="onPanelSecondary" align="center">
          {joinDetails(
            formatFullDate(birthDate),
            isTwins
              ? t`born at ${weekLabel}`
              : singleBirthTime && formatTime(singleBirthTime, uses24HourClock),
          )}
        </AppText>
      </View>
      {babies
        .filter((baby) => listFigures(baby).length > 0)
        .map((baby) => (
          <View key={baby.id} style={[styles.baby, { borderColor: colors.panelTrack }]}>
            {isTwins && (
              <AppText variant="captionLabel" color="moonlight" align="center">
                {formatBabyLabel(baby, true)}
              </AppText>
            )}
            <BirthFigures figures={listFigures(baby)} />
          </View>
        ))}
    </NightPanel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.md },
  introduction: { alignItems: 'center' },
  greeting: { marginTop: SPACING.md },
  baby: { gap: SPACING.xxs, paddingTop: SPACING.md, borderTopWidth: 1 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly', gap: SPACING.md },
  figure: { alignItems: 'center' },
});
