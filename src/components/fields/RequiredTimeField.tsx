import { t } from '@lingui/core/macro';
import { useState, type ReactElement } from 'react';
import type { ClockTime } from '@/src/shared/dates/calendarDate';
import { formatTime } from '@/src/shared/dates/dateText';
import { useLocalClock } from '@/src/shared/dates/useToday';
import { useServices } from '@/src/shared/services/useServices';
import { PickerField } from './PickerField';

const SUGGESTED_TIME = '10:00';

interface RequiredTimeFieldProps {
  label: string;
  value: ClockTime | null;
  onChange: (time: ClockTime) => void;
}

/** A time that can be chosen and changed, but not removed. */
export function RequiredTimeField({ label, value, onChange }: RequiredTimeFieldProps): ReactElement {
  const { TimePicker } = useServices();
  const { uses24HourClock } = useLocalClock();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <PickerField
        label={label}
        valueText={value && formatTime(value, uses24HourClock)}
        placeholder={t`Add a time`}
        icon="clock-edit-outline"
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <TimePicker
          title={t`Time`}
          initialValue={value ?? SUGGESTED_TIME}
          onConfirm={(time) => {
            setIsPickerOpen(false);
            onChange(time);
          }}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
