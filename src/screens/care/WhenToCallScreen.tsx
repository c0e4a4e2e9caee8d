import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { ScreenHeader } from '@/src/components/headers/ScreenHeader';
import { SectionHeading } from '@/src/components/headers/SectionHeading';
import { ScrollContent } from '@/src/components/layout/ScrollContent';
import { Footnote } from '@/src/components/text/Footnote';
import { EMERGENCY_SIGNS, getWarningSignGroups } from '@/src/shared/clinicContact/warningSigns';
import { useToday } from '@/src/shared/dates/useToday';
import { getGestationalAge } from '@/src/shared/pregnancy/gestation';
import { usePregnancy, usePregnancyPolicy } from '@/src/shared/pregnancy/usePregnancy';
import { ClinicCallPanel } from './ClinicCallPanel';
import { WarningSignCard } from './WarningSignCard';

export function WhenToCallScreen(): ReactElement {
  const { dueDate, endDate } = usePregnancy();
  const policy = usePregnancyPolicy();
  const today = useToday();
  const { week } = getGestationalAge(dueDate, endDate ?? today);
  return (
    <>
      <ScreenHeader title={t`When to call`} exit="back" />
      <ScrollContent>
        <ClinicCallPanel />
        <WarningSignCard group={EMERGENCY_SIGNS} isEmergency />
        <SectionHeading title={t`Call your clinic now, day or night`} />
        {getWarningSignGroups({ ...policy, week }).map((group) => (
          <WarningSignCard key={group.heading.id} group={group} />
        ))}
        <Footnote text={t`This list is not complete. If anything worries you, call.`} />
      </ScrollContent>
    </>
  );
}
