import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScreenHeader } from '@/src/components/headers/ScreenHeader';
import { AppText } from '@/src/components/text/AppText';
import licenses from '@/src/generated/licenses.json';
import { SPACING } from '@/src/shared/theme/metrics';
import { LicenseCard } from './LicenseCard';

export function LicensesScreen(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <>
      <ScreenHeader title={t`Licenses`} exit="back" />
      <FlatList
        data={licenses}
        keyExtractor={({ name }) => name}
        renderItem={({ item }) => <LicenseCard {...item} />}
        ListHeaderComponent={
          <AppText
            color="textSecondary"
            style={styles.introduction}
          >{t`Tenmoon is built with this open-source software. Its icons are Material Design Icons (Apache 2.0), and its fonts are Fraunces and Figtree.`}</AppText>
        }
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, padding: SPACING.lg },
  introduction: { padding: SPACING.xs, marginBottom: SPACING.xs },
});
