import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SegmentedControl } from '@/src/components/buttons/SegmentedControl';
import { AppText } from '@/src/components/text/AppText';
import { formatMediumDate } from '@/src/shared/dates/dateText';
import { capitalizeText } from '@/src/shared/i18n/textFormat';
import { formatPregnancyStatus } from '@/src/shared/pregnancy/gestationLabels';
import type { Pregnancy } from '@/src/shared/pregnancy/pregnancyRecord';
import type { MergeSide, PregnancyAnswers, PregnancyMatch } from '@/src/shared/records/matchPregnancies';
import { SPACING } from '@/src/shared/theme/metrics';

interface QuestionProps<Value> {
  title: string;
  detail: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

function Question<Value extends string>({
  title,
  detail,
  ...controlProps
}: QuestionProps<Value>): ReactElement {
  return (
    <View style={styles.question}>
      <AppText variant="label">{title}</AppText>
      <AppText variant="caption" color="textSecondary">
        {detail}
      </AppText>
      <SegmentedControl label={title} {...controlProps} />
    </View>
  );
}

interface SideQuestionProps extends Pick<QuestionProps<MergeSide>, 'title' | 'value' | 'onChange'> {
  localLabel: string;
  fileLabel: string;
}

function SideQuestion({ localLabel, fileLabel, ...questionProps }: SideQuestionProps): ReactElement {
  return (
    <Question
      detail={t`This phone: ${localLabel}. The file: ${fileLabel}.`}
      options={[
        { value: 'local', label: localLabel },
        { value: 'incoming', label: fileLabel },
      ]}
      {...questionProps}
    />
  );
}

interface PregnancyQuestionsProps {
  match: PregnancyMatch;
  onAnswer: (answer: Partial<PregnancyAnswers>) => void;
}

function formatOutcome(pregnancy: Pregnancy): string {
  return pregnancy.endDate === null ? t`Still counting` : capitalizeText(formatPregnancyStatus(pregnancy));
}

/** What Merge must know about a pregnancy of the file and the local one that it may be. */
export function PregnancyQuestions({ match, onAnswer }: PregnancyQuestionsProps): ReactElement {
  const { local, incoming, answers, questions } = match;
  const localStatus = formatPregnancyStatus(local);
  const fileStatus = formatPregnancyStatus(incoming);

  return (
    <>
      {questions.includes('isSame') && (
        <Question
          title={t`Is it the same pregnancy?`}
          detail={t`This phone says ${localStatus}. The file says ${fileStatus}. Another pregnancy is kept apart, with its own records.`}
          options={[
            { value: 'same', label: t`The same` },
            { value: 'other', label: t`Another` },
          ]}
          value={answers.isSame ? 'same' : 'other'}
          onChange={(value) => onAnswer({ isSame: value === 'same' })}
        />
      )}
      {questions.includes('datingSide') && (
        <SideQuestion
          title={t`Which due date should Merge keep?`}
          localLabel={formatMediumDate(local.dueDate)}
          fileLabel={formatMediumDate(incoming.dueDate)}
          value={answers.datingSide}
          onChange={(datingSide) => onAnswer({ datingSide })}
        />
      )}
      {questions.includes('outcomeSide') && (
        <SideQuestion
          title={t`Which is right?`}
          localLabel={formatOutcome(local)}
          fileLabel={formatOutcome(incoming)}
          value={answers.outcomeSide}
          onChange={(outcomeSide) => onAnswer({ outcomeSide })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  question: { gap: SPACING.sm, marginBottom: SPACING.sm },
});
