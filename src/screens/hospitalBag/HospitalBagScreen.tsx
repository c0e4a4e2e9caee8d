import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/src/components/buttons/Button';
import { FLOATING_ACTIONS_CLEARANCE, FloatingActions } from '@/src/components/buttons/FloatingActions';
import { CallButton } from '@/src/components/care/CallButton';
import { SaveError } from '@/src/components/fields/SaveError';
import { ScreenHeader } from '@/src/components/headers/ScreenHeader';
import { ScrollContent } from '@/src/components/layout/ScrollContent';
import { QueryFallback } from '@/src/components/status/QueryFallback';
import { BAG_CATEGORIES } from '@/src/shared/hospitalBag/bagItemRecord';
import { BAG_CATEGORY_NAMES } from '@/src/shared/hospitalBag/bagSuggestions';
import { useHospitalBag } from '@/src/shared/hospitalBag/useHospitalBag';
import type { RootScreenProps } from '@/src/shared/navigation/routeParams';
import { BagProgressPanel } from './BagProgressPanel';
import { BagSection } from './BagSection';

export function HospitalBagScreen({ navigation }: RootScreenProps<'HospitalBag'>): ReactElement {
  const { query, items, saveRow, saveError } = useHospitalBag();
  const insets = useSafeAreaInsets();
  return (
    <>
      <ScreenHeader title={t`Hospital bag`} exit="back" actions={<CallButton />}>
        <SaveError error={saveError} />
      </ScreenHeader>
      {items ? (
        <View style={[styles.body, { marginBottom: insets.bottom }]}>
          <ScrollContent style={styles.content}>
            <BagProgressPanel items={items} />
            {BAG_CATEGORIES.map((category) => (
              <BagSection
                key={category}
                title={t(BAG_CATEGORY_NAMES[category])}
                items={items.filter((item) => item.category === category)}
                onChange={saveRow}
                onEdit={(itemId) => navigation.navigate('BagItemEditor', { itemId })}
              />
            ))}
          </ScrollContent>
          <FloatingActions>
            <Button label={t`Add`} icon="plus" onPress={() => navigation.navigate('BagItemEditor', {})} />
          </FloatingActions>
        </View>
      ) : (
        <QueryFallback query={query} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  content: { paddingBottom: FLOATING_ACTIONS_CLEARANCE },
});
