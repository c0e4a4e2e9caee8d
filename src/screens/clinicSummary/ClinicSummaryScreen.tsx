import { t } from '@lingui/core/macro';
import { useState, type ReactElement } from 'react';
import { Button } from '@/src/components/buttons/Button';
import { CallButton } from '@/src/components/care/CallButton';
import { FieldError } from '@/src/components/fields/FieldError';
import { ScreenHeader } from '@/src/components/headers/ScreenHeader';
import { ActionFooter } from '@/src/components/layout/ActionFooter';
import { ScrollContent } from '@/src/components/layout/ScrollContent';
import { QueryFallback } from '@/src/components/status/QueryFallback';
import { Footnote } from '@/src/components/text/Footnote';
import {
  SECTION_NAMES,
  type ClinicSummary,
  type SectionName,
} from '@/src/shared/clinicSummary/ClinicSummary';
import { useClinicSummary, useShareSummary } from '@/src/shared/clinicSummary/useClinicSummary';
import { formatFailure } from '@/src/shared/errors/formatFailure';
import { SummaryFactsPanel } from './SummaryFactsPanel';
import { SummarySectionCard } from './SummarySectionCard';

interface SummaryPreviewProps {
  summary: ClinicSummary;
}

function SummaryPreview({ summary }: SummaryPreviewProps): ReactElement {
  const [excludedNames, setExcludedNames] = useState<SectionName[]>([]);
  const { mutate: shareSummary, isPending, error } = useShareSummary();
  const sharedSummary = excludedNames.reduce((rest, name) => ({ ...rest, [name]: null }), summary);
  const hasSections = SECTION_NAMES.some((name) => summary[name] !== null);

  function setIncluded(name: SectionName, isIncluded: boolean): void {
    setExcludedNames(isIncluded ? excludedNames.filter((other) => other !== name) : [...excludedNames, name]);
  }

  return (
    <>
      <ScrollContent>
        <Footnote
          text={t`One page, with what you see here and nothing from your diary. Uncheck a section to leave it out.`}
        />
        <SummaryFactsPanel summary={summary} />
        {SECTION_NAMES.map((name) => {
          const section = summary[name];
          return (
            section && (
              <SummarySectionCard
                key={name}
                section={section}
                isIncluded={!excludedNames.includes(name)}
                onChange={(isIncluded) => setIncluded(name, isIncluded)}
              />
            )
          );
        })}
        {!hasSections && (
          <Footnote
            text={t`Add a weight, a blood pressure reading or a question for your next appointment, and it will be on the page too.`}
          />
        )}
      </ScrollContent>
      <ActionFooter>
        <FieldError message={error && formatFailure(t`The summary couldn’t be shared.`, error)} />
        <Button
          label={t`Share PDF`}
          icon="export-variant"
          isBusy={isPending}
          onPress={() => shareSummary(sharedSummary)}
        />
      </ActionFooter>
    </>
  );
}

/** Shows the text of the clinician's PDF before it is shared. */
export function ClinicSummaryScreen(): ReactElement {
  const { summary, query } = useClinicSummary();
  return (
    <>
      <ScreenHeader title={t`For your clinician`} exit="back" actions={<CallButton />} />
      {summary ? <SummaryPreview summary={summary} /> : <QueryFallback query={query} />}
    </>
  );
}
