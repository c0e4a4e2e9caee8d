import { msg, t } from '@lingui/core/macro';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/src/components/buttons/Chip';
import { AppText } from '@/src/components/text/AppText';
import { getDefaultJump, getJumpDate, type CalendarJump } from '@/src/shared/calendar/calendarJump';
import { useToday } from '@/src/shared/dates/useToday';
import { usePregnancy, usePregnancyPolicy } from '@/src/shared/pregnancy/usePregnancy';
import { useServices } from '@/src/shared/services/useServices';
import { useTheme } from '@/src/shared/theme/useTheme';
import { JumpControls } from './JumpControls';
import { JumpResult } from './JumpResult';

const JUMP_CHIPS = [
  { type: 'date', label: msg`Date` },
  { type: 'week', label: msg`Week` },
  { type: 'month', label: msg`Month` },
  { type: 'fromDue', label: msg`From due` },
] as const;

interface JumpBarProps {
  /** Null while no jump is open. */
  jump: CalendarJump | null;
  onChange: (jump: CalendarJump | null) => void;
}

export function JumpBar({ jump, onChange }: JumpBarProps): ReactElement {
  const { DatePicker } = useServices();
  const { isNarrow } = useTheme();
  const { dueDate } = usePregnancy();
  const { isDueDateVisible } = usePregnancyPolicy();
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const chips = JUMP_CHIPS.filter(({ type }) => type !== 'fromDue' || isDueDateVisible);

  function toggleJump(type: CalendarJump['type']): void {
    if (type === 'date') setIsPickerOpen(true);
    else onChange(type === jump?.type ? null : getDefaultJump(type, dueDate, today));
  }

  return (
    <>
      <View role="toolbar" aria-label={t`Jump`} style={styles.chips}>
        {!isNarrow && (
          <AppText variant="caption" color="textSecondary" style={styles.caption}>{t`Jump`}</AppText>
        )}
        {chips.map(({ type, label }) => (
          <Chip
            key={type}
            label={t(label)}
            aria-expanded={type === jump?.type}
            isActive={type === jump?.type}
            onPress={() => toggleJump(type)}
            style={styles.chip}
          />
        ))}
      </View>
      {jump && <JumpControls jump={jump} onChange={onChange} />}
      {jump && <JumpResult jump={jump} onClose={() => onChange(null)} />}
      {isPickerOpen && (
        <DatePicker
          title={t`Jump to a date`}
          initialValue={jump ? getJumpDate(dueDate, jump) : today}
          onConfirm={(date) => {
            setIsPickerOpen(false);
            onChange({ type: 'date', date });
          }}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  caption: { paddingLeft: 4, paddingRight: 2 },
  chip: { flexGrow: 1, paddingHorizontal: 6 },
});
