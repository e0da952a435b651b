import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/Avatar';
import { ListRow } from '@/components/list/ListRow';
import type { Person } from '@/domain/schemas/person';
import { joinDetails } from '@/i18n/joinDetails';

import { usePersonUsage } from './usePersonUsage';

const USAGE_KEYS = ['shoutGroups', 'rotations', 'openIous'] as const;

export const PersonRow = memo(function PersonRow({ person }: { person: Person }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const usage = usePersonUsage(person.id);
  const usageTexts = USAGE_KEYS.filter((key) => usage[key].length > 0).map((key) =>
    t(`people.usage.${key}`, { count: usage[key].length }),
  );

  return (
    <ListRow
      title={person.name}
      subtitle={joinDetails(usageTexts)}
      leading={<Avatar personId={person.id} />}
      hasChevron
      onPress={() => navigation.navigate('PersonDetail', { personId: person.id })}
    />
  );
});
