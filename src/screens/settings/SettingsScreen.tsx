import type { ReactElement } from 'react';
import { RowCard } from '@/src/components/cards/RowCard';
import { ScreenHeader } from '@/src/components/headers/ScreenHeader';
import { SectionHeading } from '@/src/components/headers/SectionHeading';
import { ScrollContent } from '@/src/components/layout/ScrollContent';
import { ListRow } from '@/src/components/lists/ListRow';
import { BrandSection } from '@/src/components/pregnancy/BrandSection';
import { MATERNITY_MARK_NOTICE } from '@/src/components/pregnancy/MaternityMark';
import { Footnote } from '@/src/components/text/Footnote';
import { formatFullDate } from '@/src/shared/dates/dateText';
import { WEIGHT_UNIT_LABELS } from '@/src/shared/measures/measureText';
import type { RootScreenProps } from '@/src/shared/navigation/routeParams';
import { usePregnancy } from '@/src/shared/pregnancy/usePregnancy';
import { useServices } from '@/src/shared/services/useServices';
import { useSettings } from '@/src/shared/settings/useSettings';
import { OutcomeSection } from './OutcomeSection';
import { RecordsSection } from './RecordsSection';

export function SettingsScreen({ navigation }: RootScreenProps<'Settings'>): ReactElement {
  const { appInfo } = useServices();
  const { dueDate } = usePregnancy();
  const { weightUnit } = useSettings();
  return (
    <>
      <ScreenHeader title="Settings" exit="back" />
      <ScrollContent>
        <RowCard>
          <ListRow
            icon="calendar-heart"
            title="Due date"
            subtitle={formatFullDate(dueDate)}
            onPress={() => navigation.navigate('DueDate')}
          />
          <ListRow
            icon="ruler"
            title="Units"
            subtitle={WEIGHT_UNIT_LABELS[weightUnit]}
            onPress={() => navigation.navigate('Units')}
          />
        </RowCard>
        <RecordsSection />
        <OutcomeSection />
        <SectionHeading title="About" />
        <RowCard>
          <ListRow icon="lock-outline" title="Privacy" onPress={() => navigation.navigate('Privacy')} />
          <ListRow icon="book-open-outline" title="Sources" onPress={() => navigation.navigate('Sources')} />
          <ListRow icon="license" title="Licenses" onPress={() => navigation.navigate('Licenses')} />
        </RowCard>
        <BrandSection markSize={104}>
          <Footnote text={MATERNITY_MARK_NOTICE} />
          <Footnote text={`Version ${appInfo.appVersion}`} />
        </BrandSection>
      </ScrollContent>
    </>
  );
}
