import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useActions } from '@/hooks/useAppStore';
import { useTranslation } from '@/hooks/useTranslation';
import type { PickedExport } from '@/store/dataActions';

/** Holds the result of the latest pick. Cancelling the picker keeps the previous result. */
export function usePickedExport() {
  const { t } = useTranslation();
  const { pickExportFile } = useActions();
  const [file, setFile] = useState<PickedExport | null>(null);
  const [isPicking, setIsPicking] = useState(false);

  const pickFile = async () => {
    setIsPicking(true);
    const pickedFile = await pickExportFile();
    setIsPicking(false);
    if (!pickedFile) return;
    setFile(pickedFile);
    AccessibilityInfo.announceForAccessibility(
      pickedFile.success
        ? t('data.restore.ready')
        : t(`data.restoreErrors.causes.${pickedFile.error.code}.title`),
    );
  };

  return { file, isPicking, pickFile: () => void pickFile() };
}
