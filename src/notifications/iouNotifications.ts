import type { AppData } from '@/domain/appData';
import { toLocalInstant } from '@/domain/dates';
import { findRecord } from '@/domain/records';
import { calculateRemainder, getRepaidAmount } from '@/domain/repayments';
import type { Iou } from '@/domain/schemas/iou';
import { compareIsoStrings, sortRecords } from '@/domain/sorting';
import { i18n } from '@/i18n';

import { createNotificationId } from './notificationIds';
import type { PendingNotification } from './notifier';
import { isNotifyingIou } from './notifyingRecords';
import { isInFuture, type PlanContext } from './planContext';

function formatIouContent(iou: Iou, { people, repayments }: AppData, { formatters }: PlanContext) {
  const name = findRecord(people, iou.personId)?.name ?? i18n.t('common.removedPerson');
  if (iou.kind === 'item') {
    return { title: iou.item, body: i18n.t(`notifications.iou.item.${iou.direction}`, { name }) };
  }
  const repaidAmount = getRepaidAmount(repayments, iou.id);
  const amount = formatters.formatMoney(calculateRemainder(iou, repaidAmount));
  return {
    title: i18n.t(`notifications.iou.money.${iou.direction}`, { name, amount }),
    body: i18n.t('notifications.due'),
  };
}

/** Returns the soonest `maxCount` notifications of IOU due dates, at the default time. */
export function planIouNotifications(
  data: AppData,
  maxCount: number,
  context: PlanContext,
): PendingNotification[] {
  const { defaultNotifyTime } = data.settings;
  const upcomingIous = data.ious
    .filter(isNotifyingIou)
    .filter((iou) => isInFuture(iou.dueDate, defaultNotifyTime, context));

  return sortRecords(upcomingIous, (first, second) =>
    compareIsoStrings(first.dueDate, second.dueDate),
  )
    .slice(0, maxCount)
    .map((iou) => ({
      id: createNotificationId('iou', iou.id),
      ...formatIouContent(iou, data, context),
      fireAt: toLocalInstant(iou.dueDate, defaultNotifyTime),
    }));
}
