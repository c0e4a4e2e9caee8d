import { t } from '@lingui/core/macro';
import { z } from 'zod';
import type { IsoDateTime } from '@/src/shared/dates/calendarDate';
import { getWallClock, type WallClock } from '@/src/shared/dates/instantText';
import { getLocalInstant } from '@/src/shared/dates/timeZone';
import { normalizeNumberText } from '@/src/shared/i18n/numberParsing';
import { formatInteger } from '@/src/shared/i18n/numbers';
import type { Contraction } from './contractionRecord';
import type { WaterBreak } from './waterBreakRecord';

export const MAX_DURATION_SECONDS = 600;
const SECONDS_UNIT = / ?(s|secs?|seconds?|秒)$/;

interface InstantOptions {
  /** The instant that the form starts with. It keeps its seconds while its date and time are unchanged. */
  initialInstant: IsoDateTime;
  timeZone: string;
  getNow: () => Date;
}

function createInstantSchema({
  initialInstant,
  timeZone,
  getNow,
}: InstantOptions): z.ZodType<IsoDateTime, WallClock> {
  const initial = getWallClock(new Date(initialInstant), timeZone);
  return z
    .object({ date: z.string(), time: z.string() })
    .transform(({ date, time }) =>
      date === initial.date && time === initial.time
        ? initialInstant
        : getLocalInstant(date, time, timeZone).toISOString(),
    )
    .refine((instant) => instant === initialInstant || instant <= getNow().toISOString(), {
      error: t`That time is still to come.`,
    });
}

/** Reads "50", "50 s" or "1:10". Returns null for anything else. */
function parseSeconds(text: string): number | null {
  const [, minutes = '0', seconds] =
    /^(?:(\d+):)?(\d+)$/.exec(normalizeNumberText(text).replace(SECONDS_UNIT, '')) ?? [];
  return seconds === undefined ? null : Number(minutes) * 60 + Number(seconds);
}

/** An empty text is an unknown duration. */
function createDurationSchema(): z.ZodType<number | null, string> {
  const maximum = formatInteger(MAX_DURATION_SECONDS);
  return z.string().transform((text, context) => {
    if (text.trim() === '') return null;
    const seconds = parseSeconds(text);
    if (seconds !== null && seconds >= 1 && seconds <= MAX_DURATION_SECONDS) return seconds;
    context.addIssue(t`Enter whole seconds, up to ${maximum}.`);
    return z.NEVER;
  });
}

export function createContractionSchema(
  options: InstantOptions,
): z.ZodType<
  Pick<Contraction, 'startedAt' | 'durationSeconds'>,
  { startedAt: WallClock; durationSeconds: string }
> {
  return z.object({ startedAt: createInstantSchema(options), durationSeconds: createDurationSchema() });
}

export function createWaterBreakSchema(
  options: InstantOptions,
): z.ZodType<Pick<WaterBreak, 'occurredAt'>, { occurredAt: WallClock }> {
  return z.object({ occurredAt: createInstantSchema(options) });
}
