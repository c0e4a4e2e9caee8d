import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { BloodPressureRow } from '@/src/components/bloodPressure/BloodPressureRow';
import { IconButton } from '@/src/components/buttons/IconButton';
import { RowCard } from '@/src/components/cards/RowCard';
import { FoundPhotosCard } from '@/src/components/diary/FoundPhotosCard';
import { ScreenHeader } from '@/src/components/headers/ScreenHeader';
import { HospitalBagRow } from '@/src/components/hospitalBag/HospitalBagRow';
import { AfterFirstFrame } from '@/src/components/layout/AfterFirstFrame';
import { ScrollContent } from '@/src/components/layout/ScrollContent';
import { ListRow } from '@/src/components/lists/ListRow';
import { NewPregnancyRow } from '@/src/components/pregnancy/NewPregnancyRow';
import { useLatestBloodPressure } from '@/src/shared/bloodPressure/useBloodPressures';
import { formatLongDate } from '@/src/shared/dates/dateText';
import { useToday } from '@/src/shared/dates/useToday';
import { useRootNavigation } from '@/src/shared/navigation/useRootNavigation';
import { getGestationalAge } from '@/src/shared/pregnancy/gestation';
import { getNewPregnancyOffer } from '@/src/shared/pregnancy/newPregnancyOffer';
import { usePregnancy, usePregnancyPolicy } from '@/src/shared/pregnancy/usePregnancy';
import { isGuideWeek } from '@/src/shared/weekGuide/weekTexts';
import { BackupReminderCard } from './BackupReminderCard';
import { BirthRecordsCard } from './BirthRecordsCard';
import { CountdownPanel } from './CountdownPanel';
import { LatestRecordsCard } from './LatestRecordsCard';
import { NextAppointmentRow } from './NextAppointmentRow';
import { QuickActions } from './QuickActions';
import { QuietCard } from './QuietCard';
import { useTodayPlan } from './useTodayPlan';
import { WeekRow } from './WeekRow';
import { WelcomeSection } from './WelcomeSection';

export function TodayScreen(): ReactElement {
  const navigation = useRootNavigation();
  const pregnancy = usePregnancy();
  const { dueDate, endDate, isEarlier } = pregnancy;
  const { state, isBabyVisible, isBirthVisible, isCountdownVisible } = usePregnancyPolicy();
  const today = useToday();
  const { week } = getGestationalAge(dueDate, today);
  const { quickActionIds, isHospitalBagOffered, isBirthOffered } = useTodayPlan();
  const { data: bloodPressure } = useLatestBloodPressure();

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
        {isCountdownVisible && <CountdownPanel />}
        {isBirthVisible && endDate && <WelcomeSection birthDate={endDate} />}
        {!isCountdownVisible && !isBirthVisible && <QuietCard />}
        <QuickActions actionIds={quickActionIds} />
        {isBirthVisible && endDate && <BirthRecordsCard birthDate={endDate} />}
        {getNewPregnancyOffer(pregnancy, today).isOnToday && (
          <RowCard>
            <NewPregnancyRow />
          </RowCard>
        )}
        {!isEarlier && (
          <RowCard>
            {isCountdownVisible && isGuideWeek(week) && <WeekRow week={week} />}
            <NextAppointmentRow />
          </RowCard>
        )}
        {isHospitalBagOffered && (
          <RowCard>
            <HospitalBagRow />
            {isBirthOffered && (
              <ListRow
                icon="baby-face-outline"
                title={t`Baby has arrived`}
                subtitle={t`When the day comes, record it here`}
                onPress={() => navigation.navigate('Birth')}
              />
            )}
          </RowCard>
        )}
        <AfterFirstFrame>
          {isBabyVisible && <LatestRecordsCard />}
          {bloodPressure && (
            <RowCard>
              <BloodPressureRow reading={bloodPressure} />
            </RowCard>
          )}
          <BackupReminderCard />
        </AfterFirstFrame>
      </ScrollContent>
    </>
  );
}
