import { isExpectedError } from '@/src/shared/errors/failureCause';
import type { Clock } from '@/src/shared/services/Clock';
import type { CrashServices } from '@/src/shared/services/crashServices';
import type { FileSystem } from '@/src/shared/services/FileSystem';
import { buildCrashReport } from './crashReport';

const MAX_QUEUED_REPORT_COUNT = 50;

export interface CrashReporter {
  /** Queues a report synchronously, so that it survives a fatal error. Never throws. */
  reportError: (error: unknown) => void;
  /** As `reportError`, unless `error` is no defect, such as a full disk. */
  reportUnexpectedError: (error: unknown) => void;
  /** Sends the queue, oldest first, and stops at the first failure. Never rejects. */
  sendQueuedReports: () => Promise<void>;
}

interface CrashReporterServices extends Pick<CrashServices, 'appInfo' | 'crashTransport'> {
  clock: Clock;
  fileSystem: FileSystem;
}

export function getCrashReportDirectoryUri(fileSystem: FileSystem): string {
  return `${fileSystem.documentDirectoryUri}/crash-reports`;
}

/** The queue is one file a report, so it works when the database does not. */
export function createCrashReporter(services: CrashReporterServices): CrashReporter {
  const { appInfo, clock, crashTransport, fileSystem } = services;
  const directoryUri = getCrashReportDirectoryUri(fileSystem);
  /** One error can pass several layers that each report it. */
  const reportedErrors = new WeakSet<Error>();
  let sequenceNumber = 0;
  let isSending = false;

  function listReportUris(): string[] {
    if (!fileSystem.hasPath(directoryUri)) return [];
    return fileSystem
      .listDirectory(directoryUri)
      .sort()
      .map((fileName) => `${directoryUri}/${fileName}`);
  }

  function reportError(error: unknown): void {
    if (error instanceof Error) {
      if (reportedErrors.has(error)) return;
      reportedErrors.add(error);
    }
    try {
      sequenceNumber += 1;
      const fileName = `${clock.getNow().getTime()}-${String(sequenceNumber).padStart(6, '0')}.json`;
      const body = JSON.stringify(buildCrashReport(error, appInfo));
      fileSystem.createDirectory(directoryUri);
      fileSystem.writeFile(`${directoryUri}/${fileName}`, new TextEncoder().encode(body));
      for (const uri of listReportUris().slice(0, -MAX_QUEUED_REPORT_COUNT)) fileSystem.deletePath(uri);
    } catch {
      // A report that cannot be stored is dropped: throwing here would replace the original error.
    }
  }

  return {
    reportError,
    reportUnexpectedError(error) {
      if (!isExpectedError(error)) reportError(error);
    },
    async sendQueuedReports() {
      if (crashTransport === null || isSending) return;
      isSending = true;
      try {
        for (const uri of listReportUris()) {
          const body = new TextDecoder().decode(await fileSystem.readFile(uri));
          // A full disk can leave an empty file, which the endpoint would refuse forever.
          if (body !== '') await crashTransport.sendReport(body);
          fileSystem.deletePath(uri);
        }
      } catch {
        // The remaining reports stay queued until the next launch or reconnection.
      } finally {
        isSending = false;
      }
    },
  };
}
