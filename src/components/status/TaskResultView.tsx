import { t } from '@lingui/core/macro';
import type { ReactElement, ReactNode } from 'react';
import type { IconName } from '@/src/components/text/Icon';
import { useAnnouncement } from '@/src/shared/hooks/useAnnouncement';
import { IconMedallion } from './IconMedallion';
import { StatusView } from './StatusView';

const OUTCOME_ICONS = {
  success: 'check',
  question: 'help',
  failure: 'file-alert-outline',
} satisfies Record<string, IconName>;

interface TaskResultViewProps {
  outcome: keyof typeof OUTCOME_ICONS;
  title: string;
  message: string;
  children: ReactNode;
}

/** The end of an export or a restore, which the screen reader announces. */
export function TaskResultView({ outcome, title, message, children }: TaskResultViewProps): ReactElement {
  useAnnouncement(t`${title}. ${message}`);
  const tone = outcome === 'success' ? 'success' : 'accent';
  return (
    <StatusView
      illustration={<IconMedallion icon={OUTCOME_ICONS[outcome]} tone={tone} />}
      title={title}
      message={message}
    >
      {children}
    </StatusView>
  );
}
