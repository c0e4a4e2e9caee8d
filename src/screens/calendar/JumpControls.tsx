import { msg, t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/src/components/buttons/Chip';
import { SegmentedControl } from '@/src/components/buttons/SegmentedControl';
import { Stepper } from '@/src/components/buttons/Stepper';
import { StepperField } from '@/src/components/fields/StepperField';
import { Row } from '@/src/components/layout/Row';
import { LAST_JUMP_WEEK, type CalendarJump } from '@/src/shared/calendar/calendarJump';
import { formatInteger } from '@/src/shared/i18n/numbers';
import { MONTH_NUMBERS } from '@/src/shared/pregnancy/gestation';
import { formatMonthTitle } from '@/src/shared/pregnancy/gestationLabels';
import { SPACING } from '@/src/shared/theme/metrics';

const MAX_WEEKS_FROM_DUE = 40;

const DIRECTION_OPTIONS = [
  { value: 'before', label: msg`before` },
  { value: 'after', label: msg`after` },
] as const;

interface JumpControlsProps {
  jump: CalendarJump;
  onChange: (jump: CalendarJump) => void;
}

interface MonthChipProps extends Pick<JumpControlsProps, 'onChange'> {
  month: number;
  isSelected: boolean;
}

function MonthChip({ month, isSelected, onChange }: MonthChipProps): ReactElement {
  return (
    <Chip
      role="radio"
      aria-label={formatMonthTitle(month)}
      aria-checked={isSelected}
      label={formatInteger(month)}
      isActive={isSelected}
      onPress={() => onChange({ type: 'month', month })}
      style={styles.month}
    />
  );
}

/** The controls that adjust the open jump. A date jump has none: its chip reopens the picker. */
export function JumpControls({ jump, onChange }: JumpControlsProps): ReactElement | null {
  switch (jump.type) {
    case 'date':
      return null;
    case 'week':
      return (
        <StepperField
          label={t`Start of week`}
          unit="weeks"
          min={0}
          max={LAST_JUMP_WEEK}
          value={jump.week}
          onChange={(week) => onChange({ ...jump, week })}
        />
      );
    case 'month':
      return (
        <View role="radiogroup" aria-label={t`Pregnancy month`} style={styles.months}>
          {MONTH_NUMBERS.map((month) => (
            <MonthChip key={month} month={month} isSelected={month === jump.month} onChange={onChange} />
          ))}
        </View>
      );
    case 'fromDue':
      return (
        <Row>
          <Stepper
            unit="weeks"
            min={0}
            max={MAX_WEEKS_FROM_DUE}
            value={jump.weekCount}
            onChange={(weekCount) => onChange({ ...jump, weekCount })}
          />
          <SegmentedControl
            label={t`Direction from your due date`}
            options={DIRECTION_OPTIONS.map(({ value, label }) => ({ value, label: t(label) }))}
            value={jump.direction}
            onChange={(direction) => onChange({ ...jump, direction })}
            style={styles.direction}
          />
        </Row>
      );
  }
}

const styles = StyleSheet.create({
  months: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  month: { flexBasis: '17%', flexGrow: 1, paddingHorizontal: 0 },
  direction: { flexGrow: 1, flexBasis: 140 },
});
