import type { Money } from './money';

/** The `message` of a zod issue that a form can raise. src/i18n has the text for each code. */
export type ValidationErrorCode =
  | 'titleRequired'
  | 'nameRequired'
  | 'itemRequired'
  | 'personRequired'
  | 'tooLong'
  | 'combinedNoteTooLong'
  | 'duplicateName'
  | 'reservedName'
  | 'tooFewMembers'
  | 'intervalOutOfRange'
  | 'dateInFuture'
  | 'dateTooEarly'
  | 'dateBeforeIou'
  | 'dateBeforeRepayment'
  | 'dateAfterRepayment'
  | 'dateAfterSettlement'
  | 'amountNotPositive'
  | 'amountInvalid'
  | 'amountTooPrecise'
  | 'amountTooLarge'
  | 'amountNotAboveRepaid'
  | 'amountAboveRemainder';

/** Values that the error text interpolates. */
export interface ValidationErrorParams {
  money?: Money;
  date?: string;
}

/** Returns zod error options with a type-checked code. */
export function withErrorCode(code: ValidationErrorCode, params?: ValidationErrorParams) {
  return { message: code, params };
}
