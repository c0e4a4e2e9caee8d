import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { IconButton } from '@/src/components/buttons/IconButton';
import { CallButton } from '@/src/components/care/CallButton';
import { FieldError } from '@/src/components/fields/FieldError';
import { ScreenHeader } from '@/src/components/headers/ScreenHeader';
import { CardList } from '@/src/components/lists/CardList';
import { ListRow } from '@/src/components/lists/ListRow';
import { QueryFallback } from '@/src/components/status/QueryFallback';
import { floorToMinute } from '@/src/shared/dates/calendarDate';
import { formatInstant } from '@/src/shared/dates/instantText';
import { useLocalClock } from '@/src/shared/dates/useToday';
import { formatFailure } from '@/src/shared/errors/formatFailure';
import { getSessionMinutes } from '@/src/shared/movements/movementRules';
import type { MovementSession } from '@/src/shared/movements/movementSessionRecord';
import { formatSessionResult } from '@/src/shared/movements/movementText';
import { useDeleteMovementSession, useMovementSessions } from '@/src/shared/movements/useMovementSessions';
import { useClockValue } from '@/src/shared/services/useClockValue';

export function MovementHistoryScreen(): ReactElement {
  const localClock = useLocalClock();
  const { query } = useMovementSessions();
  const { mutate: deleteSession, error } = useDeleteMovementSession();
  const nowMs = useClockValue(floorToMinute);

  function renderSession(session: MovementSession): ReactElement {
    const startText = formatInstant(session.startedAt, localClock);
    return (
      <ListRow
        title={formatSessionResult(session.movementCount, getSessionMinutes(session, nowMs))}
        subtitle={startText}
        trailing={
          <IconButton
            icon="trash-can-outline"
            label={t`Delete the count from ${startText}`}
            onPress={() => deleteSession(session)}
          />
        }
      />
    );
  }

  return (
    <>
      <ScreenHeader title={t`All counts`} exit="back" actions={<CallButton />}>
        <FieldError message={error && formatFailure(t`This couldn’t be deleted.`, error)} />
      </ScreenHeader>
      {query.data ? (
        <CardList
          items={[...query.data].reverse()}
          renderItem={renderSession}
          emptyText={t`No movements were counted.`}
        />
      ) : (
        <QueryFallback query={query} />
      )}
    </>
  );
}
