import type { BillingPeriod } from '../../domain/license';
import type { Currency } from '../../domain/money';
import type { DateOrder } from './parseDate';
import type { DecimalSeparator } from './parsePrice';

interface ChoicesByKind {
  dateOrder: DateOrder;
  decimalSeparator: DecimalSeparator;
  currency: Currency;
  licenseType: 'oneTime' | BillingPeriod;
  billingPeriod: BillingPeriod;
}

type QuestionKind = keyof ChoicesByKind;

interface Question<Kind extends QuestionKind> {
  /** The key of the user's answer. */
  id: string;
  kind: Kind;
  header?: string;
  /** A cell whose meaning depends on the answer. */
  example?: string;
  choices: readonly ChoicesByKind[Kind][];
  /** Null blocks the import, and leaves the values that depend on it empty. */
  answer: ChoicesByKind[Kind] | null;
}

export type ImportQuestion = {
  [Kind in QuestionKind]: Question<Kind>;
}[QuestionKind];

export type Answers = Readonly<Record<string, string>>;

/** Returns the user's answer, else the default that `question.answer` holds. */
export type AskQuestion = <Kind extends QuestionKind>(
  question: Question<Kind>,
) => ChoicesByKind[Kind] | null;

/** Collects each question that the reading of a table depends on, once. */
export function createQuestionnaire(answers: Answers) {
  const questions: ImportQuestion[] = [];

  const askQuestion: AskQuestion = question => {
    const answer =
      question.choices.find(choice => choice === answers[question.id]) ??
      question.answer;
    if (!questions.some(({ id }) => id === question.id)) {
      questions.push({ ...question, answer } as ImportQuestion);
    }
    return answer;
  };

  return { questions, askQuestion };
}

export function hasOpenQuestion(questions: readonly ImportQuestion[]): boolean {
  return questions.some(question => question.answer === null);
}
