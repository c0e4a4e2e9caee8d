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
import type { DatingMethod } from '@/src/shared/pregnancy/dating';
import type { DatingForm } from '@/src/shared/pregnancy/useDatingForm';
import { DatingMethodField } from './DatingMethodField';

const DATE_LABELS: Record<DatingMethod, string> = {
  dueDate: 'Due date',
  lmp: 'First day of your last period',
  cycle: 'First day of your last period',
  transfer: 'Transfer date',
  scan: 'Scan date',
  conception: 'Date of conception',
};

const EMBRYO_AGE_OPTIONS = [3, 5, 6].map((value) => ({ value, label: `Day ${value}` }));

interface DatingSectionProps {
  form: DatingForm;
  /** Returns the live line that says what `dueDate` would mean today. */
  formatPreview: (dueDate: IsoDate) => string;
}

/** The choice of a dating method and that method's fields. */
export function DatingSection({ form, formatPreview }: DatingSectionProps): ReactElement {
  const { input, dating, error, updateInput } = form;
  const { method } = input;
  const preview = dating && formatPreview(dating.dueDate);
  useAnnouncement(preview);
  return (
    <>
      <DatingMethodField value={method} onChange={(value) => updateInput({ method: value })} />
      <Card>
        <DateField
          label={DATE_LABELS[method]}
          value={input.dates[method] ?? null}
          onChange={(date) => updateInput({ dates: { ...input.dates, [method]: date } })}
          error={error}
        />
        {method === 'transfer' && (
          <SegmentedControl
            label="Embryo age"
            options={EMBRYO_AGE_OPTIONS}
            value={input.embryoAgeDays}
            onChange={(embryoAgeDays) => updateInput({ embryoAgeDays })}
          />
        )}
        {method === 'scan' && (
          <>
            <StepperField
              label="Weeks at the scan"
              unitName="weeks"
              min={4}
              max={41}
              value={input.scanWeek}
              onChange={(scanWeek) => updateInput({ scanWeek })}
            />
            <StepperField
              label="and days"
              unitName="days"
              min={0}
              max={6}
              value={input.scanDayOfWeek}
              onChange={(scanDayOfWeek) => updateInput({ scanDayOfWeek })}
            />
          </>
        )}
        {method === 'cycle' && (
          <StepperField
            label="Days in your cycle"
            unitName="days"
            min={20}
            max={45}
            value={input.cycleLengthDays}
            onChange={(cycleLengthDays) => updateInput({ cycleLengthDays })}
          />
        )}
        {dating && preview && (
          <Row>
            {method !== 'dueDate' && <Badge label={`Due ${formatFullDate(dating.dueDate)}`} />}
            <Badge tone="success" label={preview} />
          </Row>
        )}
      </Card>
    </>
  );
}
