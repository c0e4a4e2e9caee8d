import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button } from '@/src/components/buttons/Button';
import { FoundPhotosCard } from '@/src/components/diary/FoundPhotosCard';
import { BrandSection } from '@/src/components/pregnancy/BrandSection';
import { AppText } from '@/src/components/text/AppText';
import type { RootScreenProps } from '@/src/shared/navigation/routeParams';
import { NewPregnancyForm } from './NewPregnancyForm';

const MARK_SHARE_OF_HEIGHT = 0.18;

export function SetupScreen({ navigation }: RootScreenProps<'Setup'>): ReactElement {
  const { height } = useWindowDimensions();

  return (
    <SafeAreaView edges={['top']} style={styles.screen}>
      <NewPregnancyForm
        introduction={
          <>
            <BrandSection markSize={height * MARK_SHARE_OF_HEIGHT}>
              <AppText
                color="textSecondary"
                align="center"
                style={styles.tagline}
              >{t`Every day of your pregnancy on one calendar. No account, no ads.`}</AppText>
            </BrandSection>
            <FoundPhotosCard
              subtitle={t`They are safe here. Restore a backup, or save your due date and keep them as diary entries.`}
            />
          </>
        }
        secondaryAction={
          <Button
            label={t`Restore from a backup`}
            variant="text"
            onPress={() => navigation.navigate('Restore')}
          />
        }
      />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  tagline: { maxWidth: 300 },
});
