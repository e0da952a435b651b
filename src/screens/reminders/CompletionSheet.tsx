import { useState } from 'react';

import { getCompletionHistory } from '@/domain/completions';
import { useDataSnapshot } from '@/hooks/useAppStore';
import { useSheetRecord } from '@/hooks/useSheetRecord';
import type { ScreenProps } from '@/navigation/routes';

import { EditCompletionForm } from './EditCompletionForm';
import { NewCompletionForm } from './NewCompletionForm';

export function CompletionSheet({ route }: ScreenProps<'CompletionSheet'>) {
  const { reminderId, completionId } = route.params;
  const { completions } = useDataSnapshot();
  const [history] = useState(() => getCompletionHistory(completions, reminderId));
  const reminder = useSheetRecord('reminders', reminderId);
  const completion = useSheetRecord('completions', completionId);

  if (!reminder) return null;
  if (completion)
    return <EditCompletionForm reminder={reminder} history={history} completion={completion} />;
  return <NewCompletionForm reminder={reminder} previousNote={history[0]?.note ?? ''} />;
}
