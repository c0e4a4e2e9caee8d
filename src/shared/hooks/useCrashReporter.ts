import { createContext } from 'react';
import type { CrashReporter } from '@/src/shared/crashReporting/CrashReporter';
import { useRequiredContext } from '@/src/shared/services/useRequiredContext';

export const CrashReporterContext = createContext<CrashReporter | null>(null);

export function useCrashReporter(): CrashReporter {
  return useRequiredContext(CrashReporterContext, 'CrashReporterContext');
}
