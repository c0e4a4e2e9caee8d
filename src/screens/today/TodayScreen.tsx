import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { v4 as createUuid } from 'uuid';
import { IconButton } from '@/src/components/buttons/IconButton';
import { RowCard } from '@/src/components/cards/RowCard';
import { FoundPhotosCard } from '@/src/components/diary/FoundPhotosCard';
import { ScreenHeader } from '@/src/components/headers/ScreenHeader';
import { ScrollContent } from '@/src/components/layout/ScrollContent';
import { ListRow } from '@/src/components/lists/ListRow';
import { NewPregnancyRow } from '@/src/components/pregnancy/NewPregnancyRow';
import { formatLongDate } from '@/src/shared/dates/dateText';
import { useToday } from '@/src/shared/dates/useToday';
import { useRootNavigation } from '@/src/shared/navigation/useRootNavigation';
import { EARLY_TERM_WEEK, getGestationalAge } from '@/src/shared/pregnancy/gestation';
import { getNewPregnancyOffer } from '@/src/shared/pregnancy/newPregnancyOffer';
import { usePregnancy, usePregnancyPolicy } from '@/src/shared/pregnancy/usePregnancy';
import { BackupReminderCard } from './BackupReminderCard';
import { CountdownCard } from './CountdownCard';
import { LatestRecordsCard } from './LatestRecordsCard';
import { NextAppointmentCard } from './NextAppointmentCard';
import { QuietCard } from './QuietCard';
import { WelcomeSection } from './WelcomeSection';

export function TodayScreen(): ReactElement {
  const navigation = useRootNavigation();
  const pregnancy = usePregnancy();
  const { dueDate, endDate } = pregnancy;
  const { state, isBabyVisible, isBirthVisible, isCountdownVisible } = usePregnancyPolicy();
  const today = useToday();
  const isBirthOffered = isCountdownVisible && getGestationalAge(dueDate, today).week >= EARLY_TERM_WEEK;

  function openCalendarAtToday(): void {
    navigation.navigate('Tabs', { screen: 'Calendar', params: { todayRequestId: createUuid() } });
  }

  return (
    <>
      <ScreenHeader
        title={t`Today`}
        overline={formatLongDate(today)}
        actions={
          <>
            <IconButton
              icon="stethoscope"
              label={t`Clinic visit`}
              onPress={() => navigation.navigate('ClinicVisit')}
            />
            <IconButton
              icon="cog-outline"
              label={t`Settings`}
              onPress={() => navigation.navigate('Settings')}
            />
          </>
        }
      />
      {/* A new outcome starts at the top of the screen. */}
      <ScrollContent key={state}>
        <FoundPhotosCard
          subtitle={t`Choose how to keep them`}
          onPress={() => navigation.navigate('FoundPhotos')}
        />
        {isCountdownVisible && <CountdownCard onOpenCalendar={openCalendarAtToday} />}
        {isBirthVisible && endDate && <WelcomeSection birthDate={endDate} />}
        {!isCountdownVisible && !isBirthVisible && <QuietCard />}
        {getNewPregnancyOffer(pregnancy, today).isOnToday && (
          <RowCard>
            <NewPregnancyRow />
          </RowCard>
        )}
        <BackupReminderCard />
        {isBirthOffered && (
          <RowCard>
            <ListRow
              icon="baby-face-outline"
              title={t`Baby has arrived`}
              subtitle={t`When the day comes, record it here`}
              onPress={() => navigation.navigate('Birth')}
            />
          </RowCard>
        )}
        {isBabyVisible && <LatestRecordsCard />}
        {!pregnancy.isEarlier && <NextAppointmentCard />}
      </ScrollContent>
    </>
  );
}
