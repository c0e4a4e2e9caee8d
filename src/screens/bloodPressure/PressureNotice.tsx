import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { CallNotice } from '@/src/components/care/CallNotice';
import { getPressureLevel, type PressureValues } from '@/src/shared/bloodPressure/bloodPressureLevel';
import { formatPressure } from '@/src/shared/bloodPressure/bloodPressureText';

interface PressureNoticeProps {
  values: PressureValues;
}

/** The advice for one reading. Below the thresholds there is none, since no reading rules out a problem. */
export function PressureNotice({ values }: PressureNoticeProps): ReactElement | null {
  const level = getPressureLevel(values);
  if (!level) return null;
  const reading = formatPressure(values);
  const message =
    level === 'severe'
      ? t`${reading} is very high. Call now, day or night. If you can’t reach anyone, call emergency services.`
      : t`${reading} is high. Contact your midwife or doctor.`;
  return <CallNotice isUrgent message={message} />;
}
