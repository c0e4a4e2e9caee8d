import type { AppInfo } from '@/src/shared/services/crashServices';

const MAX_FRAME_COUNT = 50;
const IDENTIFIER_PATTERN = /^[A-Za-z_$][\w$]{0,63}$/;

/** Matches "at name (path/file:line:column)", capturing the name, and the position without its directory. */
const FRAME_PATTERN =
  /^\s+at (?:(?:async |new )?([\w$.?<>]+) \()?(?:.*[/ ])?([\w.-]+)(?:[?&]\S*?)?(:\d+:\d+)\)?$/;

interface CrashReport extends AppInfo {
  errorClass: string;
  stackFrames: string[];
}

/** A stack starts with the message, which can hold record content and lines that look like frames. */
function parseStackFrames({ stack = '', message }: Error): string[] {
  const lines = stack.split('\n');
  const headerLineCount = message.split('\n').length;
  if (!lines.slice(0, headerLineCount).join('\n').endsWith(message)) return [];
  return lines
    .slice(headerLineCount)
    .map((line) => FRAME_PATTERN.exec(line))
    .filter((match) => match !== null)
    .map(([, name = 'anonymous', file, position]) => `${name} (${file}${position})`)
    .slice(0, MAX_FRAME_COUNT);
}

/** Builds a report that never holds the error's message or a thrown value. */
export function buildCrashReport(error: unknown, { appVersion, osVersion }: AppInfo): CrashReport {
  if (!(error instanceof Error)) return { errorClass: 'NonError', stackFrames: [], appVersion, osVersion };
  const errorClass = IDENTIFIER_PATTERN.test(error.name) ? error.name : 'Error';
  return { errorClass, stackFrames: parseStackFrames(error), appVersion, osVersion };
}
