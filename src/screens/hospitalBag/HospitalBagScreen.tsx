import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/src/components/buttons/Button';
import { FloatingActions } from '@/src/components/buttons/FloatingActions';
import { CallButton } from '@/src/components/care/CallButton';
import { SaveError } from '@/src/components/fields/SaveError';
import { ScreenHeader } from '@/src/components/headers/ScreenHeader';
import { QueryFallback } from '@/src/components/status/QueryFallback';
import { useHospitalBag } from '@/src/shared/hospitalBag/useHospitalBag';
import type { RootScreenProps } from '@/src/shared/navigation/routeParams';
import { BagList } from './BagList';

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
          <BagList items={items} onChange={saveRow} />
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
});
