import { UserFacingError } from '../../model/UserFacingError';

export type JsonRecord = Readonly<Record<string, unknown>>;

export interface Rule<TValue> {
  readonly isValid: (value: unknown) => value is TValue;
  /** Completes the sentence "… must be". */
  readonly expectation: string;
}

/** An invalid field. The reader adds which point or category holds it. */
export class FieldError extends UserFacingError {}

const MAX_SHOWN_VALUE_LENGTH = 40;

export function isRecord(value: unknown): value is JsonRecord {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

export function checkField<TValue>(value: unknown, field: string, rule: Rule<TValue>): TValue {
  if (rule.isValid(value)) return value;
  if (value === undefined) throw new FieldError(`“${field}” is missing`);
  const shownValue = JSON.stringify(value).slice(0, MAX_SHOWN_VALUE_LENGTH);
  throw new FieldError(`“${field}” must be ${rule.expectation}, not ${shownValue}`);
}

export const BOOLEAN: Rule<boolean> = {
  isValid: (value) => typeof value === 'boolean',
  expectation: 'true or false',
};

export const TEXT: Rule<string> = {
  isValid: (value) => typeof value === 'string',
  expectation: 'text',
};

export function createTextRule(minLength: number, maxLength: number): Rule<string> {
  return {
    isValid: (value): value is string =>
      typeof value === 'string' && value.length >= minLength && value.length <= maxLength,
    expectation: `text of ${minLength} to ${maxLength} characters`,
  };
}

export const ID = createTextRule(1, 200);

export function createNumberRule({ min, max }: { min: number; max: number }): Rule<number> {
  return {
    isValid: (value): value is number => typeof value === 'number' && value >= min && value <= max,
    expectation: `a number from ${min} to ${max}`,
  };
}

export function createChoiceRule<TValue>(choices: readonly TValue[]): Rule<TValue> {
  const values: readonly unknown[] = choices;
  return {
    isValid: (value): value is TValue => values.includes(value),
    expectation: `one of ${choices.join(', ')}`,
  };
}
