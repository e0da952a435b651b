import { useCallback } from 'react';

import { getCurrentMemberId, getNextMemberId } from '@/domain/rotations';
import type { Rotation } from '@/domain/schemas/rotation';
import type { AdvanceAction } from '@/domain/turnEvents';
import { useActions } from '@/hooks/useAppStore';
import { usePersonName } from '@/hooks/usePersonName';
import { useSaveAction } from '@/hooks/useSaveAction';
import { useTranslation } from '@/hooks/useTranslation';

import { useTurnText } from './useTurnText';

/** Returns the handler of Done and Skip. All of its calls share one double-tap guard. */
export function useRotationAdvance(): (rotation: Rotation, action: AdvanceAction) => void {
  const { t } = useTranslation();
  const { advanceRotation } = useActions();
  const { formatCurrentMember } = useTurnText();
  const getPersonName = usePersonName();
  const runSaveAction = useSaveAction();

  return useCallback(
    (rotation, action) => {
      const undoMessage = t(`turns.advanced.${action}`, {
        name: getPersonName(getCurrentMemberId(rotation)),
        currentMember: formatCurrentMember(getNextMemberId(rotation)),
      });
      runSaveAction(() => advanceRotation(rotation.id, action), { undoMessage, hasHaptic: true });
    },
    [advanceRotation, formatCurrentMember, getPersonName, runSaveAction, t],
  );
}
