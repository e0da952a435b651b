import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/Icon';
import type { Iou } from '@/domain/schemas/iou';
import { useActions } from '@/hooks/useAppStore';
import { usePersonName } from '@/hooks/usePersonName';
import { useRecord } from '@/hooks/useRecord';
import { useSaveAction } from '@/hooks/useSaveAction';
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
  const getPersonName = usePersonName();
  const person = useRecord('people', iou.personId);

  const settleIou = () =>
    runSaveAction(() => actions.settleIous([iou.id]), {
      undoMessage: t('ious.settledWith', { name: getPersonName(iou.personId) }),
      hasHaptic: true,
    });

  const reopenIou = (personId: string) =>
    runSaveAction(() => actions.reopenIou(iou.id, personId), { undoMessage: t('ious.reopened') });

  const pickerId = usePickerListener(([personId]) => {
    // A sheet dismisses the save error as it closes, so the save waits until it has closed.
    const unsubscribe = navigation.addListener('focus', () => {
      unsubscribe();
      if (personId) reopenIou(personId);
    });
  });

  const openPersonPicker = () =>
    navigation.navigate('PersonPickerSheet', {
      pickerId,
      mode: 'required',
      selectedIds: [],
      title: t('ious.reopenPickerTitle'),
    });

  if (iou.status === 'open') return { label: t('ious.settle'), icon: 'check', onPress: settleIou };
  return {
    label: t('ious.reopen'),
    icon: 'restore',
    onPress: person ? () => reopenIou(person.id) : openPersonPicker,
  };
}
