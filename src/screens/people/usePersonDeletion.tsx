import { getPersonUsage, isPersonInUse, type PersonUsage } from '@/domain/personUsage';
import type { Person } from '@/domain/schemas/person';
import { useAppStore } from '@/hooks/useAppStore';
import { useNamedDeleteConfirmation } from '@/hooks/useDeleteConfirmation';
import { useDialog } from '@/hooks/useDialog';
import { useTranslation } from '@/hooks/useTranslation';

import { PersonUsageList } from './PersonUsageList';

function getBlockedMessageKey({ shoutGroups, rotations, openIous }: PersonUsage) {
  if (openIous.length === 0) return 'people.blocked.memberMessage';
  if (shoutGroups.length + rotations.length === 0) return 'people.blocked.iouMessage';
  return 'people.blocked.memberAndIouMessage';
}

/** Returns a function that confirms a deletion, or lists the records that block it. */
export function usePersonDeletion(): (person: Person) => void {
  const { t } = useTranslation();
  const store = useAppStore();
  const showDialog = useDialog();
  const confirmDeletion = useNamedDeleteConfirmation();

  return ({ id, name }) => {
    const usage = getPersonUsage(store.getState().data, id);
    if (isPersonInUse(usage)) {
      showDialog({
        title: t('people.blocked.title', { name }),
        message: t(getBlockedMessageKey(usage)),
        content: <PersonUsageList usage={usage} />,
      });
      return;
    }
    confirmDeletion({
      name,
      message: t('people.deleteMessage'),
      onDelete: () => store.actions.deletePerson(id),
    });
  };
}
