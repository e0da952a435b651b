import type { ValidationErrorCode } from '@/domain/validation';

export const validation = {
  titleRequired: 'Enter a title',
  nameRequired: 'Enter a name',
  itemRequired: 'Enter the item',
  personRequired: 'Choose a person',
  tooLong: 'Use {{maximum}} characters or fewer',
  combinedNoteTooLong:
    'This is added to the IOU’s note, and together they’re over {{maximum}} characters. Shorten one of them',
  duplicateName: 'That name is already in use. Try another',
  reservedName: 'Tallymate uses that name itself. Try another',
  tooFewMembers: 'Add at least two people',
  intervalOutOfRange: 'Enter a whole number from 1 to 99',
  dateInFuture: 'Choose today or an earlier date',
  dateTooEarly: 'Choose {{date}} or later',
  dateBeforeIou: 'The IOU began on {{date}}. Choose that date or later',
  dateBeforeRepayment: 'A payment was made on {{date}}. Choose that date or later',
  dateAfterRepayment: 'A payment was made on {{date}}. Choose that date or earlier',
  dateAfterSettlement: 'This was settled on {{date}}. Choose that date or earlier',
  amountNotPositive: 'Enter an amount above 0',
  amountInvalid: 'Enter just the number, such as 12.50',
  amountTooPrecise: 'Use up to 2 decimals, or type thousands as 1250',
  amountTooLarge: 'Enter an amount under 1 billion',
  amountNotAboveRepaid: '{{money}} is already paid back. Enter more than that',
  amountAboveRemainder: 'Only {{money}} is left to pay',
  invalid: 'Check this value',
} as const satisfies Record<ValidationErrorCode | 'invalid', string>;
