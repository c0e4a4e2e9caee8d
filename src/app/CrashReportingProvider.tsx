import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { createCrashReporter } from '@/src/shared/crashReporting/CrashReporter';
import { CrashReporterContext } from '@/src/shared/hooks/useCrashReporter';
import { useServices } from '@/src/shared/services/AppServices';

interface CrashReportingProviderProps {
  children: ReactNode;
}

/** Queues uncaught errors, and sends the queue at launch and on reconnection. */
export function CrashReportingProvider({ children }: CrashReportingProviderProps): ReactElement {
  const services = useServices();
  const [crashReporter] = useState(() => createCrashReporter(services));

  useEffect(() => services.uncaughtErrors.subscribe(crashReporter.reportError), [services, crashReporter]);

  useEffect(() => {
    void crashReporter.sendQueuedReports();
    return services.connectivity.subscribeToReconnect(() => void crashReporter.sendQueuedReports());
  }, [services, crashReporter]);

  return <CrashReporterContext value={crashReporter}>{children}</CrashReporterContext>;
}
