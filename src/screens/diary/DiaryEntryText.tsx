import type { ReactElement } from 'react';
import { Row } from '@/src/components/layout/Row';
import { AppText } from '@/src/components/text/AppText';
import { Badge } from '@/src/components/text/Badge';
import { formatFullDate } from '@/src/shared/dates/dateText';
import type { DiaryEntry } from '@/src/shared/diary/diaryRecords';
import { formatWeekAndMonth } from '@/src/shared/pregnancy/gestationLabels';
import { usePregnancy } from '@/src/shared/pregnancy/usePregnancy';

interface DiaryEntryTextProps {
  entry: DiaryEntry;
}

/** An entry's week label, date, title and text. The date is the heading of an entry without a title. */
export function DiaryEntryText({ entry: { date, title, body } }: DiaryEntryTextProps): ReactElement {
  const pregnancy = usePregnancy();
  const hasTitle = title.trim() !== '';
  return (
    <>
      <Row>
        <Badge label={formatWeekAndMonth(pregnancy, date)} />
        {hasTitle && (
          <AppText variant="caption" color="textSecondary">
            {formatFullDate(date)}
          </AppText>
        )}
      </Row>
      <AppText selectable role="heading" variant="title">
        {hasTitle ? title : formatFullDate(date)}
      </AppText>
      {body !== '' && <AppText selectable>{body}</AppText>}
    </>
  );
}
