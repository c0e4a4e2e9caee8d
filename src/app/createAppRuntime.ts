import type { QueryClient } from '@tanstack/react-query';
import { createCrashReporter, type CrashReporter } from '@/src/shared/crashReporting/CrashReporter';
import { createStorage, type AppStorage } from '@/src/shared/database/AppStorage';
import { getLocalDate } from '@/src/shared/dates/timeZone';
import { activateLanguage } from '@/src/shared/i18n/activateLanguage';
import { selectLanguage } from '@/src/shared/i18n/language';
import { openAppDatabase } from '@/src/shared/recovery/openAppDatabase';
import type { AppServices } from '@/src/shared/services/AppServices';
import { createQueryClient } from './createQueryClient';
import { prefetchToday } from './prefetch';

/** What exists once for each process. Android mounts the root again after a font or language change. */
export interface AppRuntime {
  services: AppServices;
  crashReporter: CrashReporter;
  storage: AppStorage;
  queryClient: QueryClient;
}

export function createAppRuntime(services: AppServices): AppRuntime {
  // The recovery screen can appear before the language setting is read.
  activateLanguage(selectLanguage(services.locale.getLanguageCodes()));
  const crashReporter = createCrashReporter(services);
  services.uncaughtErrors.subscribe(crashReporter.reportError);
  services.connectivity.subscribeToReconnect(() => void crashReporter.sendQueuedReports());
  void crashReporter.sendQueuedReports();

  const storage = createStorage(() => openAppDatabase(services), crashReporter.reportUnexpectedError);
  const queryClient = createQueryClient(crashReporter.reportUnexpectedError);
  void prefetchToday(
    queryClient,
    storage,
    getLocalDate(services.clock.getNow(), services.clock.getTimeZone()),
  );

  return { services, crashReporter, storage, queryClient };
}
