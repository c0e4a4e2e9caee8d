import { plural } from '@lingui/core/macro';
import type { UseMutationResult } from '@tanstack/react-query';
import { useUndoableDelete } from '@/src/shared/database/useUndoableDelete';
import {
  createRecordsQuery,
  useOptimisticRecords,
  type OptimisticRecords,
} from '@/src/shared/pregnancy/useOptimisticRecords';
import { MOVEMENT_SESSION_TYPE, type MovementSession } from './movementSessionRecord';

const MOVEMENT_SESSIONS_KEY = ['movementSessions'];

export const MOVEMENT_SESSIONS_QUERY = createRecordsQuery(MOVEMENT_SESSIONS_KEY, MOVEMENT_SESSION_TYPE);

export function useMovementSessions(): OptimisticRecords<MovementSession> {
  return useOptimisticRecords(MOVEMENT_SESSIONS_QUERY, MOVEMENT_SESSION_TYPE);
}

export function useDeleteMovementSession(): UseMutationResult<void, Error, MovementSession> {
  return useUndoableDelete({
    queryKey: MOVEMENT_SESSIONS_KEY,
    table: MOVEMENT_SESSION_TYPE,
    formatMessage: (count) => plural(count, { one: 'Count deleted', other: '# counts deleted' }),
  });
}
