import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Stepper } from '@/src/components/buttons/Stepper';
import { Row } from '@/src/components/layout/Row';
import { AppText } from '@/src/components/text/AppText';

interface StepperFieldProps extends ComponentProps<typeof Stepper> {
  label: string;
}

export function StepperField({ label, ...stepperProps }: StepperFieldProps): ReactElement {
  return (
    <Row>
      <AppText variant="label" style={styles.label}>
        {label}
      </AppText>
      <Stepper {...stepperProps} />
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
});
