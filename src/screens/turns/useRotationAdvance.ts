import { getCurrentMemberId, getNextMemberId } from '@/domain/rotations';
import type { Rotation } from '@/domain/schemas/rotation';
import type { AdvanceAction } from '@/domain/turnEvents';
import { useActions } from '@/hooks/useAppStore';
import { usePersonNameLookup } from '@/hooks/usePersonName';
import { useSaveAction } from '@/hooks/useSaveAction';
import { useStableCallback } from '@/hooks/useStableCallback';
import { useTranslation } from '@/hooks/useTranslation';
import { getPersonContext } from '@/i18n/personContext';

/** Returns the handler of Done and Skip. All of its calls share one double-tap guard. */
export function useRotationAdvance(): (rotation: Rotation, action: AdvanceAction) => void {
  const { t } = useTranslation();
  const { advanceRotation } = useActions();
  const getPersonName = usePersonNameLookup();
  const runSaveAction = useSaveAction();

  return useStableCallback((rotation, action) => {
    const nextId = getNextMemberId(rotation);
    const undoMessage = t(`turns.advanced.${action}`, {
      name: getPersonName(getCurrentMemberId(rotation)),
      currentMember: t('turns.isUp', {
        name: getPersonName(nextId),
        context: getPersonContext(nextId),
      }),
    });
    runSaveAction(() => advanceRotation(rotation.id, action), { undoMessage, hasHaptic: true });
  });
}
