import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { RowCard } from '@/src/components/cards/RowCard';
import { ScreenHeader } from '@/src/components/headers/ScreenHeader';
import { SectionHeading } from '@/src/components/headers/SectionHeading';
import { ScrollContent } from '@/src/components/layout/ScrollContent';
import { ListRow } from '@/src/components/lists/ListRow';
import { BrandSection } from '@/src/components/pregnancy/BrandSection';
import { MATERNITY_MARK_NOTICE } from '@/src/components/pregnancy/MaternityMark';
import { Footnote } from '@/src/components/text/Footnote';
import { formatBabyNames } from '@/src/shared/babies/babyText';
import { useActiveBabies } from '@/src/shared/babies/useBabies';
import { formatFullDate } from '@/src/shared/dates/dateText';
import type { RootScreenProps } from '@/src/shared/navigation/routeParams';
import { usePregnancy, usePregnancyPolicy } from '@/src/shared/pregnancy/usePregnancy';
import { useServices } from '@/src/shared/services/useServices';
import { OutcomeSection } from './OutcomeSection';
import { PreferencesSection } from './PreferencesSection';
import { RecordsSection } from './RecordsSection';

export function SettingsScreen({ navigation }: RootScreenProps<'Settings'>): ReactElement {
  const { appVersion } = useServices().appInfo;
  const { dueDate, isEarlier } = usePregnancy();
  const { isBabyVisible, isDueDateVisible } = usePregnancyPolicy();
  const babies = useActiveBabies();
  return (
    <>
      <ScreenHeader title={t`Settings`} exit="back" />
      <ScrollContent>
        <RowCard>
          {isDueDateVisible && (
            <ListRow
              icon="calendar-heart"
              title={t`Due date`}
              subtitle={formatFullDate(dueDate)}
              onPress={() => navigation.navigate('DueDate')}
            />
          )}
          {isBabyVisible && (
            <ListRow
              icon="heart-outline"
              title={babies.length > 1 ? t`Your babies` : t`Your baby`}
              subtitle={formatBabyNames(babies) || t`A name, and one baby or twins`}
              onPress={() => navigation.navigate('Babies')}
            />
          )}

          <ListRow
            icon="phone-outline"
            title={t`Your clinic`}
            onPress={() => navigation.navigate('ClinicContact')}
          />
          {!isEarlier && (
            <ListRow
              icon="bell-outline"
              title={t`Reminders`}
              onPress={() => navigation.navigate('Reminders')}
            />
          )}
        </RowCard>
        <PreferencesSection />
        <RecordsSection />
        <OutcomeSection />
        <SectionHeading title={t`About`} />
        <RowCard>
          <ListRow icon="lock-outline" title={t`Privacy`} onPress={() => navigation.navigate('Privacy')} />
          <ListRow
            icon="book-open-outline"
            title={t`Sources`}
            onPress={() => navigation.navigate('Sources')}
          />
          <ListRow icon="license" title={t`Licenses`} onPress={() => navigation.navigate('Licenses')} />
        </RowCard>
        <BrandSection markSize={104}>
          <Footnote text={t(MATERNITY_MARK_NOTICE)} />
          <Footnote text={t`Version ${appVersion}`} />
        </BrandSection>
      </ScrollContent>
    </>
  );
}
