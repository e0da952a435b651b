import { z } from 'zod';

import { getLaterDate } from './dates';
import { createSettlementCheck } from './iouDates';
import { createAmountInputSchema } from './money';
import { findRecord, type Identified } from './records';
import { sumRepayments } from './repayments';
import { createPastDateSchema, currencySchema, dateSchema, noteSchema } from './schemas/fields';
import { type Iou, IOU_DIRECTIONS, itemSchema, type Repayment } from './schemas/iou';
import { compareIsoStrings } from './sorting';
import { withErrorCode } from './validation';

type CommonFields = Pick<Iou, 'direction' | 'date' | 'dueDate' | 'notificationEnabled' | 'note'>;

/** Holds the fields of both kinds, so that a change of kind loses no text. */
export interface IouFormValues extends CommonFields {
  personId: string | null;
  kind: Iou['kind'];
  item: string;
  amount: string;
  currency: string;
}

interface IouContext {
  /** Called at validation, because the picker adds and selects a person in one event. */
  getPeople: () => readonly Identified[];
  /** Undefined for a new IOU. */
  iou: Iou | undefined;
  /** The repayments of `iou`. */
  repayments: readonly Repayment[];
}

/** Only a settled IOU can keep a removed person. A draft's person can also be removed meanwhile. */
function createPersonIdSchema({ getPeople, iou }: IouContext) {
  const settledPersonId = iou?.status === 'settled' ? iou.personId : null;
  return z
    .string(withErrorCode('personRequired'))
    .refine(
      (personId) => personId === settledPersonId || findRecord(getPeople(), personId) !== undefined,
      withErrorCode('personRequired'),
    );
}

function createIouDateSchema({ iou, repayments }: IouContext, today: string) {
  const [firstRepaymentDate] = repayments
    .map((repayment) => repayment.date)
    .sort(compareIsoStrings);
  // After a move to an earlier time zone, the saved date can be later than today.
  return createPastDateSchema(getLaterDate(today, iou?.date ?? today))
    .refine(
      (date) => firstRepaymentDate === undefined || date <= firstRepaymentDate,
      withErrorCode('dateAfterRepayment', { date: firstRepaymentDate }),
    )
    .check(createSettlementCheck(iou?.settledAt));
}

function createIouAmountSchema({ iou, repayments }: IouContext, languageTag: string) {
  const amountSchema = createAmountInputSchema(languageTag);
  if (iou?.kind !== 'money') return amountSchema;
  const repaid = { amount: sumRepayments(repayments), currency: iou.currency };
  return amountSchema.refine(
    (amount) => amount > repaid.amount,
    withErrorCode('amountNotAboveRepaid', { money: repaid }),
  );
}

export function createIouInputSchema(context: IouContext, today: string, languageTag: string) {
  const unusedFieldSchema = z.string().transform(() => null);
  const commonSchema = z.object({
    direction: z.enum(IOU_DIRECTIONS),
    personId: createPersonIdSchema(context),
    date: createIouDateSchema(context, today),
    dueDate: dateSchema.nullable(),
    notificationEnabled: z.boolean(),
    note: noteSchema,
  });
  const moneySchema = commonSchema.extend({
    kind: z.literal('money'),
    item: unusedFieldSchema,
    amount: createIouAmountSchema(context, languageTag),
    currency: currencySchema,
  });
  const itemIouSchema = commonSchema.extend({
    kind: z.literal('item'),
    item: itemSchema,
    amount: unusedFieldSchema,
    currency: unusedFieldSchema,
  });

  return z.discriminatedUnion('kind', [moneySchema, itemIouSchema]).superRefine(
    ({ date, dueDate }, refinement) => {
      if (dueDate === null || dueDate >= date) return;
      refinement.addIssue({
        code: 'custom',
        path: ['dueDate'],
        ...withErrorCode('dateBeforeIou', { date }),
      });
    },
    // By default, zod skips this refinement while another field is invalid.
    { when: () => true },
  );
}

export type IouInput = z.output<ReturnType<typeof createIouInputSchema>>;
