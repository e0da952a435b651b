import type { ReactNode } from 'react';

import { iconSize } from '@/theme/tokens';

import { CheckMark } from '../Checkbox';
import { Icon } from '../Icon';
import { ListRow } from './ListRow';

interface Props {
  role: 'radio' | 'checkbox';
  title: string;
  leading: ReactNode;
  isSelected: boolean;
  onPress: () => void;
}

/** One option of a picker. */
export function ChoiceRow({ isSelected, ...rowProps }: Props) {
  const radioMark = isSelected && <Icon name="check-bold" size={iconSize.row} />;

  return (
    <ListRow
      {...rowProps}
      aria-label={rowProps.title}
      aria-checked={isSelected}
      trailing={rowProps.role === 'checkbox' ? <CheckMark isChecked={isSelected} /> : radioMark}
    />
  );
}
