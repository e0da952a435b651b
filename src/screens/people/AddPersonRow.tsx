import { Emphasis } from '@/components/Emphasis';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/list/ListRow';
import { useTranslation } from '@/hooks/useTranslation';

interface Props {
  /** Empty until a name is typed. */
  name: string;
  onPress: () => void;
}

export function AddPersonRow({ name, onPress }: Props) {
  const { t } = useTranslation();

  return (
    <ListRow
      title={
        <Emphasis>{name === '' ? t('people.add') : t('people.picker.addNamed', { name })}</Emphasis>
      }
      leading={<IconTile icon="plus" palette="gray" />}
      onPress={onPress}
    />
  );
}
