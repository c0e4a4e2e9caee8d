import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScreenHeader } from '@/src/components/headers/ScreenHeader';
import { Emblem } from '@/src/components/pregnancy/Emblem';
import { AppText } from '@/src/components/text/AppText';
import { SPACING } from '@/src/shared/theme/metrics';
import { NewPregnancyForm } from './NewPregnancyForm';

export function NewPregnancyScreen(): ReactElement {
  return (
    <>
      <ScreenHeader title={t`A new pregnancy`} exit="close" />
      <NewPregnancyForm
        introduction={
          <View style={styles.introduction}>
            <Emblem size={112} />
            <AppText color="textSecondary" align="center">
              {t`It starts with empty pages. Everything from before is kept in Settings, under Earlier pregnancies.`}
            </AppText>
          </View>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: SPACING.md, padding: SPACING.sm },
});
