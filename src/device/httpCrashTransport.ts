import type { CrashTransport } from '@/src/shared/services/crashServices';

/** Posts each report to `url` as JSON, and gives up after `timeoutMs`. */
export function createHttpCrashTransport(url: string, timeoutMs: number): CrashTransport {
  return {
    async sendReport(body) {
      const controller = new AbortController();
      const timeout = setTimeout(() => controller.abort(), timeoutMs);
      try {
        const response = await fetch(url, {
          method: 'POST',
          headers: { 'Content-Type': 'application/json' },
          credentials: 'omit',
          body,
          signal: controller.signal,
        });
        if (!response.ok) throw new Error(`Crash endpoint answered with status ${response.status}`);
      } finally {
        clearTimeout(timeout);
      }
    },
  };
}
