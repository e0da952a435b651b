import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { Avatar } from '@/components/Avatar';
import { ListRow } from '@/components/list/ListRow';
import type { Person } from '@/domain/schemas/person';

interface Props {
  person: Person;
  usageText: string;
}

export const PersonRow = memo(function PersonRow({ person, usageText }: Props) {
  const navigation = useNavigation();

  return (
    <ListRow
      title={person.name}
      subtitle={usageText}
      leading={<Avatar personId={person.id} />}
      hasChevron
      onPress={() => navigation.navigate('PersonDetail', { personId: person.id })}
    />
  );
});
