import type { ReactElement } from 'react';
import { Card } from '@/src/components/cards/Card';
import { CallNotice } from '@/src/components/care/CallNotice';
import { AppText } from '@/src/components/text/AppText';
import { formatInstant } from '@/src/shared/dates/instantText';
import { useLocalClock } from '@/src/shared/dates/useToday';
import { useAnnouncement } from '@/src/shared/hooks/useAnnouncement';
import type { SessionStatus } from '@/src/shared/movements/movementRules';
import type { MovementSession } from '@/src/shared/movements/movementSessionRecord';
import { formatSessionAdvice } from '@/src/shared/movements/movementText';
import { useIsSessionRecent } from './useIsSessionRecent';

interface SessionAdviceProps {
  session: MovementSession;
  status: Exclude<SessionStatus, 'running'>;
}

/** What the latest session means. A low count stays until the next session, and any other for as long as it is recent. */
export function SessionAdvice({ session, status }: SessionAdviceProps): ReactElement | null {
  const localClock = useLocalClock();
  const isRecent = useIsSessionRecent(session);
  const message = formatSessionAdvice(status, formatInstant(session.startedAt, localClock));
  useAnnouncement(isRecent && status !== 'timedOut' ? message : null);
  if (status === 'timedOut') return <CallNotice message={message} isUrgent />;
  if (!isRecent) return null;
  return (
    <Card>
      <AppText variant="label">{message}</AppText>
    </Card>
  );
}
