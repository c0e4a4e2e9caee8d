import type { MessageDescriptor } from '@lingui/core';
import { msg, t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { SegmentedControl } from '@/src/components/buttons/SegmentedControl';
import { Card } from '@/src/components/cards/Card';
import { DateField } from '@/src/components/fields/DateField';
import { StepperField } from '@/src/components/fields/StepperField';
import { Row } from '@/src/components/layout/Row';
import { Badge } from '@/src/components/text/Badge';
import type { IsoDate } from '@/src/shared/dates/calendarDate';
import { formatFullDate } from '@/src/shared/dates/dateText';
import { useAnnouncement } from '@/src/shared/hooks/useAnnouncement';
import { getDateKey, MAX_SCAN_WEEK, MIN_SCAN_WEEK, type DatingMethod } from '@/src/shared/pregnancy/dating';
import type { DatingForm } from '@/src/shared/pregnancy/useDatingForm';
import { DatingMethodField } from './DatingMethodField';

const DATE_LABELS: Record<DatingMethod, MessageDescriptor> = {
  dueDate: msg`Due date`,
  lmp: msg`First day of your last period`,
  cycle: msg`First day of your last period`,
  transfer: msg`Transfer date`,
  scan: msg`Scan date`,
  conception: msg`Date of conception`,
};

const EMBRYO_AGES = [3, 5, 6];

interface DatingSectionProps {
  form: DatingForm;
  /** Returns the live line that says what `dueDate` would mean today. */
  formatPreview: (dueDate: IsoDate) => string;
}

/** The choice of a dating method and that method's fields. */
export function DatingSection({ form, formatPreview }: DatingSectionProps): ReactElement {
  const { input, range, dating, error, updateInput } = form;
  const { method } = input;
  const preview = dating && formatPreview(dating.dueDate);
  useAnnouncement(preview);
  const dateKey = getDateKey(method);
  return (
    <>
      <DatingMethodField value={method} onChange={(value) => updateInput({ method: value })} />
      <Card>
        <DateField
          label={t(DATE_LABELS[method])}
          value={input.dates[dateKey] ?? null}
          range={range.firstDate <= range.lastDate ? range : undefined}
          onChange={(date) => updateInput({ dates: { ...input.dates, [dateKey]: date } })}
          error={error}
        />
        {method === 'transfer' && (
          <SegmentedControl
            label={t`Embryo age`}
            options={EMBRYO_AGES.map((day) => ({ value: day, label: t`Day ${day}` }))}
            value={input.embryoAgeDays}
            onChange={(embryoAgeDays) => updateInput({ embryoAgeDays })}
          />
        )}
        {method === 'scan' && (
          <>
            <StepperField
              label={t`Weeks at the scan`}
              unit="weeks"
              min={MIN_SCAN_WEEK}
              max={MAX_SCAN_WEEK}
              value={input.scanWeek}
              onChange={(scanWeek) => updateInput({ scanWeek })}
            />
            <StepperField
              label={t`and days`}
              unit="days"
              min={0}
              max={6}
              value={input.scanDayOfWeek}
              onChange={(scanDayOfWeek) => updateInput({ scanDayOfWeek })}
            />
          </>
        )}
        {method === 'cycle' && (
          <StepperField
            label={t`Days in your cycle`}
            unit="days"
            min={20}
            max={45}
            value={input.cycleLengthDays}
            onChange={(cycleLengthDays) => updateInput({ cycleLengthDays })}
          />
        )}
        {dating && preview && (
          <Row>
            {method !== 'dueDate' && <Badge label={t`Due ${{ dateText: formatFullDate(dating.dueDate) }}`} />}
            <Badge tone="success" label={preview} />
          </Row>
        )}
      </Card>
    </>
  );
}
