import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';

import type { IconName } from '@/components/Icon';
import type { Iou } from '@/domain/schemas/iou';
import { useActions } from '@/hooks/useAppStore';
import { usePersonName } from '@/hooks/usePersonName';
import { useRecord } from '@/hooks/useRecord';
import { useSaveAction } from '@/hooks/useSaveAction';
import { useTranslation } from '@/hooks/useTranslation';
import { usePickerListener } from '@/navigation/pickerResults';

interface StatusAction {
  label: string;
  icon: IconName;
  onPress: () => void;
}

/** Returns Settle for an open IOU and Reopen for a settled one. */
export function useStatusAction(iou: Iou): StatusAction {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const actions = useActions();
  // Both actions share one double-tap guard, so a double tap on Settle does not reopen the IOU.
  const runSaveAction = useSaveAction();
  const name = usePersonName(iou.personId);
  const person = useRecord('people', iou.personId);
  // The row can be recycled for another IOU while the picker is open.
  const pickerIouIdRef = useRef(iou.id);

  const settleIou = () =>
    runSaveAction(() => actions.settleIous([iou.id]), {
      undoMessage: t('ious.settledWith', { name }),
      hasHaptic: true,
    });

  const reopenIou = (iouId: string, personId: string) =>
    runSaveAction(() => actions.reopenIou(iouId, personId), { undoMessage: t('ious.reopened') });

  const pickerId = usePickerListener(([personId]) => {
    // A sheet dismisses the save error as it closes, so the save waits until it has closed.
    const unsubscribe = navigation.addListener('focus', () => {
      unsubscribe();
      if (personId) reopenIou(pickerIouIdRef.current, personId);
    });
  });

  const openPersonPicker = () => {
    pickerIouIdRef.current = iou.id;
    navigation.navigate('PersonPickerSheet', {
      pickerId,
      mode: 'required',
      selectedIds: [],
      title: t('ious.reopenPickerTitle'),
    });
  };

  if (iou.status === 'open') return { label: t('ious.settle'), icon: 'check', onPress: settleIou };
  return {
    label: t('ious.reopen'),
    icon: 'undo-variant',
    onPress: person ? () => reopenIou(iou.id, person.id) : openPersonPicker,
  };
}
