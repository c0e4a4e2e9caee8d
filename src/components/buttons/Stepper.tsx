import { msg, t } from '@lingui/core/macro';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/src/components/text/AppText';
import { formatInteger } from '@/src/shared/i18n/numbers';
import { IconButton } from './IconButton';
import { playSelectionHaptic } from './playSelectionHaptic';

const REPEAT_INTERVAL_MS = 130;

const BUTTON_LABELS = {
  weeks: { decrease: msg`Fewer weeks`, increase: msg`More weeks` },
  days: { decrease: msg`Fewer days`, increase: msg`More days` },
};

interface StepperProps {
  /** What is counted. */
  unit: keyof typeof BUTTON_LABELS;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

/** Minus and plus buttons that repeat while held. */
export function Stepper({ unit, value, min, max, onChange }: StepperProps): ReactElement {
  const [heldStep, setHeldStep] = useState<number | null>(null);

  function applyStep(step: number): void {
    const nextValue = value + step;
    // A button that becomes disabled while held reports no release.
    if (nextValue <= min || nextValue >= max) setHeldStep(null);
    if (nextValue < min || nextValue > max) return;
    playSelectionHaptic();
    onChange(nextValue);
  }

  const repeatStep = useEffectEvent(applyStep);
  useEffect(() => {
    if (heldStep === null) return;
    const interval = setInterval(() => repeatStep(heldStep), REPEAT_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [heldStep]);

  return (
    <View style={styles.stepper}>
      <IconButton
        icon="minus"
        label={t(BUTTON_LABELS[unit].decrease)}
        isDisabled={value <= min}
        onPress={() => applyStep(-1)}
        onLongPress={() => setHeldStep(-1)}
        onPressOut={() => setHeldStep(null)}
      />
      <AppText variant="heading" align="center" maxScale={1.3} style={styles.value}>
        {formatInteger(value)}
      </AppText>
      <IconButton
        icon="plus"
        label={t(BUTTON_LABELS[unit].increase)}
        isDisabled={value >= max}
        onPress={() => applyStep(1)}
        onLongPress={() => setHeldStep(1)}
        onPressOut={() => setHeldStep(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  value: { minWidth: 40 },
});
