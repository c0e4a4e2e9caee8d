import type { MessageDescriptor } from '@lingui/core';
import { msg, t } from '@lingui/core/macro';
import { DAYS_PER_WEEK } from './gestation';
import type { Milestone } from './milestones';

/** A test window has no description of its own. */
const MILESTONE_TEXTS: Record<
  Milestone['name'],
  { title: MessageDescriptor; description?: MessageDescriptor }
> = {
  conception: { title: msg`Conception, about`, description: msg`Roughly two weeks after counting starts.` },
  nuchalScan: { title: msg`Nuchal scan window` },
  secondTrimester: { title: msg`2nd trimester`, description: msg`Begins at 14w0d.` },
  anatomyScan: { title: msg`Anatomy scan window` },
  glucoseTest: { title: msg`Glucose test window` },
  thirdTrimester: { title: msg`3rd trimester`, description: msg`Begins at 28w0d.` },
  groupBStrep: { title: msg`Group B strep window` },
  earlyTerm: { title: msg`Early term`, description: msg`From 37w0d to 38w6d.` },
  fullTerm: { title: msg`Full term`, description: msg`From 39w0d to 40w6d.` },
  lateTerm: { title: msg`Late term`, description: msg`From 41w0d to 41w6d.` },
  term: { title: msg`Term`, description: msg`From 37w0d to 41w6d.` },
  postTerm: { title: msg`Post term`, description: msg`From 42w0d.` },
};

export function formatMilestoneTitle({ name }: Milestone): string {
  return t(MILESTONE_TEXTS[name].title);
}

export function formatMilestoneDescription({ name, firstGestDay, lastGestDay }: Milestone): string {
  const { description } = MILESTONE_TEXTS[name];
  const firstWeek = Math.floor(firstGestDay / DAYS_PER_WEEK);
  const lastWeek = Math.floor(lastGestDay / DAYS_PER_WEEK);
  return description ? t(description) : t`Usually weeks ${firstWeek}–${lastWeek}. It varies by country.`;
}
