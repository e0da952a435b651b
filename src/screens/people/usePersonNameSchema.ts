import { createPersonNameSchema } from '@/domain/people';
import { useData } from '@/hooks/useAppStore';
import { useTranslation } from '@/hooks/useTranslation';

/** Returns the schema for the name of a new person, or of the person with `editedId`. */
export function usePersonNameSchema(editedId?: string) {
  const { t } = useTranslation();
  const people = useData('people');
  return createPersonNameSchema(people, [t('common.you'), t('common.removedPerson')], editedId);
}
