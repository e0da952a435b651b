import { getRepayments } from '@/domain/repayments';
import type { Iou } from '@/domain/schemas/iou';
import { useAppStore } from '@/hooks/useAppStore';
import { useDeleteConfirmation } from '@/hooks/useDeleteConfirmation';
import { useTranslation } from '@/hooks/useTranslation';

import { useIouDescription } from './useIouDescription';

export function useIouDeletion(iou: Iou): () => void {
  const { t } = useTranslation();
  const store = useAppStore();
  const confirmDeletion = useDeleteConfirmation();
  const description = useIouDescription(iou);

  return () => {
    const repayments = getRepayments(store.getState().data.repayments, iou.id);
    confirmDeletion({
      title: t('ious.deleteTitle'),
      message: t('ious.deleteMessage', { description, count: repayments.length }),
      undoMessage: t('ious.deleted'),
      onDelete: () => store.actions.deleteIou(iou.id),
    });
  };
}
