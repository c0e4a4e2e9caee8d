import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { Button } from '@/src/components/buttons/Button';
import { StatusView } from '@/src/components/status/StatusView';
import { formatWeightUnit } from '@/src/shared/measures/measureText';
import { useRootNavigation } from '@/src/shared/navigation/useRootNavigation';
import type { PregnancyState } from '@/src/shared/pregnancy/pregnancyPolicy';
import { usePregnancyPolicy } from '@/src/shared/pregnancy/usePregnancy';
import { useSettings } from '@/src/shared/settings/useSettings';
import type { WeightSubject } from '@/src/shared/weights/weightRecord';
import { WeightIllustration } from './WeightIllustration';

interface WeightsEmptyViewProps {
  subject: WeightSubject;
  onAdd: () => void;
}

function getMessage(subject: WeightSubject, state: PregnancyState): string {
  if (state === 'loss') return t`Any weight you add will be kept here.`;
  if (subject === 'mother')
    return t`Weigh yourself as often or as rarely as you like. The graph starts with one.`;
  if (state === 'birth') return t`Keep your baby’s birth weight here, along with any estimates from scans.`;
  return t`Scans often give an estimate of your baby’s weight. Keep each one here and watch the curve grow.`;
}

export function WeightsEmptyView({ subject, onAdd }: WeightsEmptyViewProps): ReactElement {
  const navigation = useRootNavigation();
  const { state } = usePregnancyPolicy();
  const units = formatWeightUnit(useSettings().weightUnit);
  return (
    <StatusView
      illustration={<WeightIllustration subject={subject} />}
      title={t`Add your first weight`}
      message={getMessage(subject, state)}
    >
      <Button label={t`Add weight`} icon="plus" onPress={onAdd} />
      <Button label={t`Units: ${units}`} variant="text" onPress={() => navigation.navigate('Units')} />
    </StatusView>
  );
}
