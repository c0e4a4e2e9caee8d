import type { MessageDescriptor } from '@lingui/core';
import { msg, t } from '@lingui/core/macro';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/src/components/buttons/Button';
import { RadioCard } from '@/src/components/fields/RadioCard';
import type { DatingMethod } from '@/src/shared/pregnancy/dating';
import { SPACING } from '@/src/shared/theme/metrics';

const MAIN_METHOD_COUNT = 2;

const METHODS: { method: DatingMethod; label: MessageDescriptor }[] = [
  { method: 'dueDate', label: msg`I know my due date` },
  { method: 'lmp', label: msg`Calculate from last period` },
  { method: 'transfer', label: msg`IVF transfer` },
  { method: 'scan', label: msg`An ultrasound scan` },
  { method: 'conception', label: msg`Conception date` },
  { method: 'cycle', label: msg`Last period and cycle length` },
];

export function isMainMethod(method: DatingMethod): boolean {
  return METHODS.slice(0, MAIN_METHOD_COUNT).some((option) => option.method === method);
}

interface DatingMethodFieldProps {
  value: DatingMethod;
  onChange: (method: DatingMethod) => void;
}

export function DatingMethodField({ value, onChange }: DatingMethodFieldProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(!isMainMethod(value));
  return (
    <View>
      <View role="radiogroup" aria-label={t`How to find your due date`} style={styles.group}>
        {(isExpanded ? METHODS : METHODS.slice(0, MAIN_METHOD_COUNT)).map(({ method, label }) => (
          <RadioCard
            key={method}
            label={t(label)}
            isChecked={method === value}
            onPress={() => onChange(method)}
          />
        ))}
      </View>
      {!isExpanded && (
        <Button
          label={t`IVF, a scan, or another way`}
          variant="text"
          onPress={() => setIsExpanded(true)}
          style={styles.link}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
  link: { marginTop: SPACING.xs, marginBottom: -SPACING.sm },
});
