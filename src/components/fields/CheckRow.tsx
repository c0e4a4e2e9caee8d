import type { ReactElement } from 'react';
import { playSelectionHaptic } from '@/src/components/buttons/playSelectionHaptic';
import { PressableView } from '@/src/components/buttons/PressableView';
import { ListRow } from '@/src/components/lists/ListRow';
import { joinLabels } from '@/src/shared/i18n/textFormat';

interface CheckRowProps {
  title: string;
  subtitle?: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function CheckRow({ title, subtitle, isChecked, onChange }: CheckRowProps): ReactElement {
  return (
    <PressableView
      role="checkbox"
      aria-checked={isChecked}
      aria-label={joinLabels(title, subtitle)}
      onPress={() => {
        playSelectionHaptic();
        onChange(!isChecked);
      }}
    >
      <ListRow
        icon={isChecked ? 'check-circle' : 'checkbox-blank-circle-outline'}
        iconColor={isChecked ? 'accent' : 'textSecondary'}
        title={title}
        subtitle={subtitle}
      />
    </PressableView>
  );
}
