import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/src/components/buttons/Button';
import { RadioCard } from '@/src/components/fields/RadioCard';
import type { DatingMethod } from '@/src/shared/pregnancy/dating';
import { SPACING } from '@/src/shared/theme/metrics';

const MAIN_METHOD_COUNT = 2;

const METHODS: { method: DatingMethod; label: string }[] = [
  { method: 'dueDate', label: 'I know my due date' },
  { method: 'lmp', label: 'Calculate from last period' },
  { method: 'transfer', label: 'IVF transfer' },
  { method: 'scan', label: 'An ultrasound scan' },
  { method: 'conception', label: 'Conception date' },
  { method: 'cycle', label: 'Last period and cycle length' },
];

interface DatingMethodFieldProps {
  value: DatingMethod;
  onChange: (method: DatingMethod) => void;
}

export function DatingMethodField({ value, onChange }: DatingMethodFieldProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      <View role="radiogroup" aria-label="How to find your due date" style={styles.group}>
        {(isExpanded ? METHODS : METHODS.slice(0, MAIN_METHOD_COUNT)).map(({ method, label }) => (
          <RadioCard
            key={method}
            label={label}
            isChecked={method === value}
            onPress={() => onChange(method)}
          />
        ))}
      </View>
      {!isExpanded && (
        <Button
          label="IVF, a scan, or another way"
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
