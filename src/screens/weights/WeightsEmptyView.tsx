import type { ReactElement } from 'react';
import { Button } from '@/src/components/buttons/Button';
import { StatusView } from '@/src/components/status/StatusView';
import { WEIGHT_UNIT_LABELS } from '@/src/shared/measures/measureText';
import { useRootNavigation } from '@/src/shared/navigation/useRootNavigation';
import type { Pregnancy } from '@/src/shared/pregnancy/pregnancyRecord';
import { usePregnancy } from '@/src/shared/pregnancy/usePregnancy';
import { useSettings } from '@/src/shared/settings/useSettings';
import type { WeightSubject } from '@/src/shared/weights/weightRecord';
import { WeightIllustration } from './WeightIllustration';

interface WeightsEmptyViewProps {
  subject: WeightSubject;
  onAdd: () => void;
}

function getMessage(subject: WeightSubject, outcome: Pregnancy['outcome']): string {
  if (outcome === 'ended') return 'Any weight you add will be kept here.';
  if (subject === 'mother')
    return 'Weigh yourself as often or as rarely as you like. The graph starts with one.';
  if (outcome === 'birth') return 'Keep your baby’s birth weight here, along with any estimates from scans.';
  return 'Scans often give an estimate of your baby’s weight. Keep each one here and watch the curve grow.';
}

export function WeightsEmptyView({ subject, onAdd }: WeightsEmptyViewProps): ReactElement {
  const navigation = useRootNavigation();
  const { outcome } = usePregnancy();
  const { weightUnit } = useSettings();
  return (
    <StatusView
      illustration={<WeightIllustration subject={subject} />}
      title="Add your first weight"
      message={getMessage(subject, outcome)}
    >
      <Button label="Add weight" icon="plus" onPress={onAdd} />
      <Button
        label={`Units: ${WEIGHT_UNIT_LABELS[weightUnit]}`}
        variant="text"
        onPress={() => navigation.navigate('Units')}
      />
    </StatusView>
  );
}
