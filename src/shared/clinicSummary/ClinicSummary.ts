/** The text of the summary. The preview and the PDF both show exactly this. */
export interface ClinicSummary {
  title: string;
  dateText: string;
  facts: SummaryFact[];
  bloodPressure: SummaryTable | null;
  motherWeights: SummaryTable | null;
  babyWeights: SummaryTable | null;
  questions: SummaryQuestions | null;
}

export interface SummaryFact {
  label: string;
  value: string;
  detail: string;
}

export interface SummaryRow {
  id: string;
  date: string;
  week: string;
  value: string;
  detail: string;
}

export interface SummaryTable {
  title: string;
  caption: string;
  /** Latest first. */
  rows: SummaryRow[];
}

export interface SummaryQuestions {
  title: string;
  caption: string;
  texts: string[];
}

/** The sections that the user can leave out. */
export const SECTION_NAMES = ['bloodPressure', 'motherWeights', 'babyWeights', 'questions'] as const;

export type SectionName = (typeof SECTION_NAMES)[number];
