import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { Row } from '@/src/components/layout/Row';
import { AppText } from '@/src/components/text/AppText';
import { Badge } from '@/src/components/text/Badge';
import { Icon } from '@/src/components/text/Icon';
import { formatFullDate } from '@/src/shared/dates/dateText';
import { formatOwnTitle } from '@/src/shared/diary/diaryLabels';
import type { DiaryEntry } from '@/src/shared/diary/diaryRecords';
import { formatWeekAndMonth } from '@/src/shared/pregnancy/gestationLabels';
import { usePregnancy } from '@/src/shared/pregnancy/usePregnancy';
import { DirectionalText } from './DirectionalText';

interface DiaryEntryTextProps {
  entry: DiaryEntry;
}

/** An entry's week label, date, title and text. The date is the heading of an entry without a title. */
export function DiaryEntryText({ entry }: DiaryEntryTextProps): ReactElement {
  const { date, body, isExcludedFromBook } = entry;
  const pregnancy = usePregnancy();
  const title = formatOwnTitle(entry);
  return (
    <>
      <Row>
        <Badge label={formatWeekAndMonth(pregnancy, date)} />
        {title !== null && (
          <AppText variant="caption" color="textSecondary">
            {formatFullDate(date)}
          </AppText>
        )}
      </Row>
      <DirectionalText text={title ?? formatFullDate(date)} selectable role="heading" variant="title" />
      {isExcludedFromBook === 1 && (
        <Row>
          <Icon name="book-off-outline" size={18} color="textSecondary" />
          <AppText variant="captionLabel" color="textSecondary">{t`Left out of the book`}</AppText>
        </Row>
      )}
      {body !== '' && <DirectionalText text={body} selectable />}
    </>
  );
}
