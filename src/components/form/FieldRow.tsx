import { StyleSheet } from 'react-native';

import { useTranslation } from '@/hooks/useTranslation';
import { useColors } from '@/theme/ThemeContext';
import { iconSize } from '@/theme/tokens';

import { Icon, type IconName } from '../Icon';
import { ListRow, type ListRowProps } from '../list/ListRow';
import { memoizeControl } from '../memoizeControl';
import { Text } from '../Text';

export interface FieldRowProps extends Omit<ListRowProps, 'title' | 'leading' | 'variant'> {
  icon: IconName;
  label: string;
  /** Shown in bold at the end of the row, unless `trailing` replaces it. Null shows "None". */
  value?: string | null;
  /** Replaces "None". */
  placeholder?: string;
}

/** A row with an icon, a label and a value, as used in editors, detail screens and Settings. */
export const FieldRow = memoizeControl(function FieldRow({
  icon,
  label,
  value,
  placeholder,
  trailing,
  titleColor = 'text',
  ...rowProps
}: FieldRowProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const valueText = value === null ? (placeholder ?? t('common.none')) : value;

  return (
    <ListRow
      title={label}
      titleColor={titleColor}
      isTitleShort={value !== undefined}
      aria-label={valueText && t('form.labelWithValue', { label, value: valueText })}
      leading={<Icon name={icon} size={iconSize.row} color={colors[titleColor]} />}
      trailing={
        trailing ??
        (valueText !== undefined && (
          <Text
            weight={value === null ? 'regular' : 'bold'}
            color={value === null ? 'textTertiary' : 'text'}
            style={styles.value}
          >
            {valueText}
          </Text>
        ))
      }
      {...rowProps}
    />
  );
});

const styles = StyleSheet.create({
  value: { maxWidth: '100%' },
});
