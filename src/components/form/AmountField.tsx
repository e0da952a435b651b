import { View } from 'react-native';

import { useTranslation } from '@/hooks/useTranslation';
import { createThemedStyles } from '@/theme/ThemeContext';
import { iconSize, minHeight, radius, spacing } from '@/theme/tokens';

import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { CurrencyPicker } from './CurrencyPicker';
import { FieldError } from './FieldError';
import { type FormField, getFieldIssue } from './formField';
import { TextField } from './TextField';
import { TextInput } from './TextInput';
import { usePickerToggle } from './usePickerToggle';

/** A longer amount uses a smaller size, so that it fits beside the currency at 320 pt. */
const MAX_LARGE_AMOUNT_LENGTH = 6;

interface Props {
  field: FormField<string>;
  label: string;
  currency: string;
  /** Omitted if the currency is locked. */
  onCurrencyChange?: (currency: string) => void;
  /** `title` is the large amount at the top of an editor. `box` is a labelled box in a sheet. */
  variant: 'title' | 'box';
  autoFocus?: boolean;
}

export function AmountField({
  field,
  label,
  currency,
  onCurrencyChange,
  variant,
  autoFocus,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isOpen, togglePicker } = usePickerToggle();
  const issue = getFieldIssue(field);
  const amountText = field.state.value;
  const inputProps = { inputMode: 'decimal', placeholder: '0', autoFocus } as const;

  const selectCurrency = (code: string) => {
    onCurrencyChange?.(code);
    togglePicker();
  };

  const currencyButton = (
    <Touchable
      aria-label={t('form.labelWithValue', { label: t('form.currency.label'), value: currency })}
      aria-expanded={isOpen}
      disabled={!onCurrencyChange}
      onPress={togglePicker}
      style={styles.currencyButton}
    >
      <Text variant="chip" weight="bold">
        {currency}
      </Text>
      {onCurrencyChange && (
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={iconSize.chip} />
      )}
    </Touchable>
  );

  return (
    <View>
      {variant === 'box' ? (
        <TextField {...inputProps} field={field} label={label} trailing={currencyButton} />
      ) : (
        <>
          <View style={[styles.titleRow, issue && styles.invalidTitleRow]}>
            <TextInput
              {...inputProps}
              aria-label={label}
              variant={amountText.length > MAX_LARGE_AMOUNT_LENGTH ? 'hero' : 'amount'}
              value={amountText}
              onChangeText={field.handleChange}
              style={styles.titleInput}
            />
            {currencyButton}
          </View>
          <FieldError issue={issue} />
        </>
      )}
      {isOpen && <CurrencyPicker selectedCode={currency} onSelect={selectCurrency} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  currencyButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    minHeight: minHeight.touchTarget,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    borderBottomWidth: 2,
    borderColor: colors.separator,
  },
  invalidTitleRow: { borderColor: colors.danger },
  titleInput: { flex: 1, minHeight: minHeight.listRow },
}));
