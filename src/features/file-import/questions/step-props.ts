import type { Answers, Question, QuestionOf } from '@/domain/import/spreadsheet/questions';

export type StepProps<Kind extends Question['kind']> = {
  question: QuestionOf<Kind>;
  /** Empty unless the user has come back to this question. */
  previousAnswer: Answers;
  onAnswer: (answer: Answers) => void;
  /** Undefined for the first step, where Back leaves the screen. */
  onBack?: () => void;
};
