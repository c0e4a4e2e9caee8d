import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { IconName } from '@/src/components/text/Icon';
import type { RootStackParams } from '@/src/shared/navigation/routeParams';
import type { ActionId } from './todayPlan';

type Destination = {
  [Name in keyof RootStackParams]: undefined extends RootStackParams[Name]
    ? { name: Name; params?: RootStackParams[Name] }
    : { name: Name; params: RootStackParams[Name] };
}[keyof RootStackParams];

export interface Action {
  icon: IconName;
  label: MessageDescriptor;
  /** The second line of a tool's row in More. */
  description?: MessageDescriptor;
  destination: Destination;
}

export const ACTIONS: Record<ActionId, Action> = {
  write: { icon: 'pencil-outline', label: msg`Write`, destination: { name: 'DiaryEditor', params: {} } },
  bellyPhoto: { icon: 'human-pregnant', label: msg`Belly photo`, destination: { name: 'BellyPhoto' } },
  addWeight: {
    icon: 'scale-bathroom',
    label: msg`Weight`,
    destination: { name: 'WeightEditor', params: { subject: 'mother' } },
  },
  addBloodPressure: {
    icon: 'heart-pulse',
    label: msg`Blood pressure`,
    destination: { name: 'BloodPressureEditor' },
  },
  whenToCall: {
    icon: 'phone-outline',
    label: msg`When to call`,
    description: msg`Signs that should not wait`,
    destination: { name: 'WhenToCall' },
  },
  contractions: {
    icon: 'timer-outline',
    label: msg`Contractions`,
    description: msg`How long, and how far apart`,
    destination: { name: 'Contractions' },
  },
  movements: {
    icon: 'foot-print',
    label: msg`Movements`,
    description: msg`Get to know the pattern`,
    destination: { name: 'Movements' },
  },
  bloodPressure: {
    icon: 'heart-pulse',
    label: msg`Blood pressure`,
    description: msg`Keep your readings together`,
    destination: { name: 'BloodPressure' },
  },
  hospitalBag: {
    icon: 'bag-suitcase-outline',
    label: msg`Hospital bag`,
    description: msg`A list to pack from`,
    destination: { name: 'HospitalBag' },
  },
  keyDates: {
    icon: 'flag-variant-outline',
    label: msg`Key dates`,
    description: msg`Everything on one timeline`,
    destination: { name: 'KeyDates' },
  },
  reminders: {
    icon: 'bell-outline',
    label: msg`Reminders`,
    description: msg`Only the ones you ask for`,
    destination: { name: 'Reminders' },
  },
};
