import { useMutation } from '@tanstack/react-query';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { LaunchScreen } from '@/src/screens/LaunchScreen';
import { StorageContext } from '@/src/shared/hooks/useStorage';
import { useServices } from '@/src/shared/services/AppServices';
import { openStorage } from '@/src/shared/storage/openStorage';

interface StorageGateProps {
  children: ReactNode;
}

/** Renders `children` once the database is open and migrated. */
export function StorageGate({ children }: StorageGateProps): ReactElement {
  const services = useServices();
  // A mutation, because invalidating every query after a restore must not open a second connection.
  const { data: storage, error, mutate: open } = useMutation({ mutationFn: () => openStorage(services) });

  useEffect(() => open(), [open]);

  if (!storage) return <LaunchScreen error={error} onRetry={open} />;
  return <StorageContext value={storage}>{children}</StorageContext>;
}
