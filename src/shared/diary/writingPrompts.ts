import type { MessageDescriptor } from '@lingui/core';
import { msg, t } from '@lingui/core/macro';
import type { IsoDate } from '@/src/shared/dates/calendarDate';
import { getGestationalAge } from '@/src/shared/pregnancy/gestation';
import { getPregnancyPeriod, type PregnancyTimeline } from '@/src/shared/pregnancy/pregnancyPeriod';
import { getPregnancyPolicy } from '@/src/shared/pregnancy/pregnancyPolicy';

/** A prompt becomes the entry's title. None says what a week brings, or assumes a partner or the number of babies. */
const PROMPTS_BY_WEEK: Record<number, MessageDescriptor> = {
  4: msg`How did you find out?`,
  5: msg`Who did you want to tell first?`,
  6: msg`What was your very first thought?`,
  7: msg`What is getting you through the day?`,
  8: msg`What can’t you stand the smell of?`,
  9: msg`What does an ordinary day look like now?`,
  10: msg`What have you not said out loud yet?`,
  11: msg`What are you eating these days?`,
  12: msg`What do you want to remember of the first weeks?`,
  13: msg`Whose face do you remember when they heard?`,
  14: msg`Is there a nickname yet?`,
  15: msg`What have you been dreaming about?`,
  16: msg`Which clothes still fit?`,
  17: msg`Which song is on repeat?`,
  18: msg`What do you know about your own birth?`,
  19: msg`What has surprised you most so far?`,
  20: msg`Halfway: what would you tell yourself at the start?`,
  21: msg`Which names are on the list?`,
  22: msg`What made you laugh this week?`,
  23: msg`What does home look like right now?`,
  24: msg`What do you talk about when nobody is listening?`,
  25: msg`Which place do you want to share one day?`,
  26: msg`Who has been kind to you lately?`,
  27: msg`Which story did you love as a child?`,
  28: msg`What do you think about at night?`,
  29: msg`What is the best advice you have been given?`,
  30: msg`What was the first thing you bought or were given?`,
  31: msg`Which family tradition will you pass on?`,
  32: msg`What is happening in the world this week?`,
  33: msg`What will you do your own way?`,
  34: msg`Who is waiting with you?`,
  35: msg`What will you miss about these months?`,
  36: msg`What is ready, and what is not?`,
  37: msg`How do you picture the first day at home?`,
  38: msg`What are you proud of?`,
  39: msg`What will you say first?`,
  40: msg`How are you spending the wait?`,
  41: msg`What do you want to remember of these last days?`,
};

/** Returns a question to start an entry on `date`, or null after a loss and for a week that has none. */
export function getWritingPrompt(timeline: PregnancyTimeline, date: IsoDate): string | null {
  if (!getPregnancyPolicy(timeline).isBabyVisible) return null;
  if (date === timeline.endDate) return t`How did the day begin?`;
  if (getPregnancyPeriod(timeline, date).type === 'afterBirth') return t`What was new today?`;
  const prompt = PROMPTS_BY_WEEK[getGestationalAge(timeline.dueDate, date).week];
  return prompt ? t(prompt) : null;
}
