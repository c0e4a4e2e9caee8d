import { t } from '@lingui/core/macro';
import type { ComponentProps, ReactElement } from 'react';
import { Button } from '@/src/components/buttons/Button';
import { Card } from '@/src/components/cards/Card';
import { RowCard } from '@/src/components/cards/RowCard';
import { CallButton } from '@/src/components/care/CallButton';
import { CheckRow } from '@/src/components/fields/CheckRow';
import { SaveError } from '@/src/components/fields/SaveError';
import { ScreenHeader } from '@/src/components/headers/ScreenHeader';
import { ScrollContent } from '@/src/components/layout/ScrollContent';
import { AppText } from '@/src/components/text/AppText';
import { usePregnancyPolicy } from '@/src/shared/pregnancy/usePregnancy';
import { useNotificationPermission, useSetReminderEnabled } from '@/src/shared/reminders/useReminders';
import { useServices } from '@/src/shared/services/useServices';
import type { ReminderType } from '@/src/shared/settings/settings';
import { useSettings } from '@/src/shared/settings/useSettings';
import { NotificationPreview } from './NotificationPreview';

export function RemindersScreen(): ReactElement {
  const { systemSettings } = useServices();
  const enabledTypes = useSettings().enabledReminders ?? [];
  const { isCountdownVisible } = usePregnancyPolicy();
  const hasPermission = useNotificationPermission();
  const { mutate: setReminderEnabled, error } = useSetReminderEnabled();

  function getCheckProps(
    type: ReminderType,
  ): Pick<ComponentProps<typeof CheckRow>, 'isChecked' | 'onChange'> {
    return {
      isChecked: enabledTypes.includes(type),
      onChange: (isEnabled) => setReminderEnabled({ type, isEnabled }),
    };
  }

  return (
    <>
      <ScreenHeader title={t`Reminders`} exit="back" actions={<CallButton />} />
      <ScrollContent>
        <NotificationPreview />
        <RowCard>
          <CheckRow
            title={t`Appointments`}
            subtitle={t`The evening before, and two hours ahead`}
            {...getCheckProps('appointment')}
          />
          {isCountdownVisible && (
            <CheckRow
              title={t`Each new week`}
              subtitle={t`Your week guide, and a belly photo`}
              {...getCheckProps('newWeek')}
            />
          )}
          <CheckRow
            title={t`Backup`}
            subtitle={t`A month after your last one`}
            {...getCheckProps('backup')}
          />
        </RowCard>
        <SaveError error={error} />
        {enabledTypes.length > 0 && hasPermission === false && (
          <Card role="alert">
            <AppText variant="heading">{t`Reminders can’t appear yet`}</AppText>
            <AppText>{t`Your phone has notifications turned off for Tenmoon.`}</AppText>
            <Button label={t`Open settings`} onPress={() => void systemSettings.openSettings()} />
          </Card>
        )}
      </ScrollContent>
    </>
  );
}
