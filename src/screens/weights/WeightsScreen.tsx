import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/src/components/buttons/Button';
import { ChartRecordList } from '@/src/components/charts/ChartRecordList';
import { ScreenHeader } from '@/src/components/headers/ScreenHeader';
import { RevealCard } from '@/src/components/pregnancy/RevealCard';
import { QueryFallback } from '@/src/components/status/QueryFallback';
import { useRootNavigation } from '@/src/shared/navigation/useRootNavigation';
import { usePregnancyPolicy } from '@/src/shared/pregnancy/usePregnancy';
import { SPACING } from '@/src/shared/theme/metrics';
import { useStoredWeights, useWeights } from '@/src/shared/weights/useWeights';
import { selectWeightSubject, useWeightSubjectStore } from '@/src/shared/weights/weightSubjectStore';
import { WeightChartCard } from './WeightChartCard';
import { WeightRow } from './WeightRow';
import { WeightsEmptyView } from './WeightsEmptyView';
import { WeightSubjectSwitch } from './WeightSubjectSwitch';

export function WeightsScreen(): ReactElement {
  const navigation = useRootNavigation();
  const { areBabyWeightsVisible, isBabyVisible } = usePregnancyPolicy();
  const hasBabyWeights = Boolean(useStoredWeights('baby').data?.length);
  const chosenSubject = useWeightSubjectStore((state) => state.subject);
  // After a loss, the switch remains only to reach stored records.
  const hasSwitch = isBabyVisible || (areBabyWeightsVisible && hasBabyWeights);
  const subject = hasSwitch ? chosenSubject : 'mother';
  const weightsQuery = useWeights(subject);
  const weights = weightsQuery.data;

  function openEditor(): void {
    navigation.navigate('WeightEditor', { subject });
  }

  return (
    <>
      <ScreenHeader
        title={t`Weights`}
        actions={<Button label={t`Add`} icon="plus" isCompact onPress={openEditor} />}
      >
        {hasSwitch && <WeightSubjectSwitch value={subject} onChange={selectWeightSubject} />}
      </ScreenHeader>
      {hasBabyWeights && !areBabyWeightsVisible && (
        <View style={styles.reveal}>
          <RevealCard />
        </View>
      )}
      {!weights && <QueryFallback query={weightsQuery} />}
      {weights?.length === 0 && <WeightsEmptyView subject={subject} onAdd={openEditor} />}
      {weights && weights.length > 0 && (
        <ChartRecordList
          key={subject}
          records={weights}
          renderRow={(weight) => <WeightRow weight={weight} />}
        >
          <WeightChartCard weights={weights} />
        </ChartRecordList>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  reveal: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg },
});
