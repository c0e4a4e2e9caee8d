import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { Chip } from '@/src/components/buttons/Chip';
import { Row } from '@/src/components/layout/Row';
import { listActiveBabies, type Baby } from '@/src/shared/babies/babyRecord';
import { formatBabyNames } from '@/src/shared/babies/babyText';
import { useAllBabies } from '@/src/shared/babies/useBabies';
import { getPregnancyPolicy } from '@/src/shared/pregnancy/pregnancyPolicy';
import type { Pregnancy } from '@/src/shared/pregnancy/pregnancyRecord';
import { usePregnancy } from '@/src/shared/pregnancy/usePregnancy';

/** "With Hana", or "In 2023" for a loss and for a baby without a name. */
function formatEarlierLabel(pregnancy: Pregnancy, allBabies: Baby[]): string {
  const names = formatBabyNames(listActiveBabies(allBabies, pregnancy));
  const year = (pregnancy.endDate ?? pregnancy.dueDate).slice(0, 4);
  return names && getPregnancyPolicy(pregnancy).isBabyVisible ? t`With ${names}` : t`In ${year}`;
}

interface PregnancyChipsProps {
  earlierPregnancies: Pregnancy[];
  selectedId: string;
  onSelect: (pregnancyId: string) => void;
}

/** Selects the pregnancy that the left photo comes from. */
export function PregnancyChips({
  earlierPregnancies,
  selectedId,
  onSelect,
}: PregnancyChipsProps): ReactElement {
  const allBabies = useAllBabies();
  const options = [
    { id: usePregnancy().id, label: t({ context: 'comparison', message: 'This pregnancy' }) },
    ...earlierPregnancies.map((pregnancy) => ({
      id: pregnancy.id,
      label: formatEarlierLabel(pregnancy, allBabies),
    })),
  ];

  return (
    <Row role="radiogroup" aria-label={t`Compare with`}>
      {options.map(({ id, label }) => (
        <Chip
          key={id}
          role="radio"
          aria-checked={id === selectedId}
          label={label}
          isActive={id === selectedId}
          onPress={() => onSelect(id)}
        />
      ))}
    </Row>
  );
}
