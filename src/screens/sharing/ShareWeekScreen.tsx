import { plural, t } from '@lingui/core/macro';
import { useState, type ReactElement } from 'react';
import { CheckRow } from '@/src/components/fields/CheckRow';
import { formatBabyNames } from '@/src/shared/babies/babyText';
import { useActiveBabies } from '@/src/shared/babies/useBabies';
import { formatMediumDate } from '@/src/shared/dates/dateText';
import { useToday } from '@/src/shared/dates/useToday';
import { joinDetails, joinLabels } from '@/src/shared/i18n/textFormat';
import type { RootScreenProps } from '@/src/shared/navigation/routeParams';
import { getGestationalAge, getWeekStartDate } from '@/src/shared/pregnancy/gestation';
import { formatGestationalWeeks } from '@/src/shared/pregnancy/gestationLabels';
import { usePregnancy, usePregnancyPolicy } from '@/src/shared/pregnancy/usePregnancy';
import { useSettings } from '@/src/shared/settings/useSettings';
import { getSizeText } from '@/src/shared/weekGuide/sizeText';
import { NoPictureView } from './NoPictureView';
import { SharePictureView } from './SharePictureView';
import { WeekCard } from './WeekCard';

export function ShareWeekScreen({ route }: RootScreenProps<'ShareWeek'>): ReactElement {
  const { dueDate } = usePregnancy();
  const { isCountdownVisible } = usePregnancyPolicy();
  const { weightUnit } = useSettings();
  const babies = useActiveBabies();
  const today = useToday();
  const [isNameShown, setNameShown] = useState(false);
  const [isDueDateShown, setDueDateShown] = useState(false);
  const week = route.params?.week ?? getGestationalAge(dueDate, today).week;
  if (!isCountdownVisible || week < 0) return <NoPictureView />;

  const { month } = getGestationalAge(dueDate, getWeekStartDate(dueDate, week));
  const hasTwins = babies.length > 1;
  const names = formatBabyNames(babies);
  const date = formatMediumDate(dueDate);
  const objectName = getSizeText(week, weightUnit)?.objectName;
  const sizeLine =
    objectName && (hasTwins ? t`Each about as long as ${objectName}` : t`About as long as ${objectName}`);
  const detailLine = joinDetails(isNameShown && names, isDueDateShown && t`Due ${date}`);

  return (
    <SharePictureView
      title={t`Share week ${week}`}
      fileName={`week-${week}.jpg`}
      description={joinLabels(formatGestationalWeeks(week), sizeLine, detailLine)}
      picture={
        <WeekCard week={week} month={month} hasTwins={hasTwins} sizeLine={sizeLine} detailLine={detailLine} />
      }
    >
      {names !== '' && (
        <CheckRow
          title={plural(babies.length, { one: 'Show the name', other: 'Show the names' })}
          isChecked={isNameShown}
          onChange={setNameShown}
        />
      )}
      <CheckRow title={t`Show the due date`} isChecked={isDueDateShown} onChange={setDueDateShown} />
    </SharePictureView>
  );
}
