import { useContext, useEffect, useRef } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/hooks/useTranslation';
import { validation } from '@/i18n/en/validation';
import { useColors } from '@/theme/ThemeContext';
import { iconSize, spacing } from '@/theme/tokens';

import { LineIcon } from '../LineIcon';
import { Text } from '../Text';
import type { FieldIssue } from './formField';
import { FormScrollContext } from './useFormScroll';

function isValidationKey(message: string): message is keyof typeof validation {
  return message in validation;
}

function FieldErrorMessage({ issue: { message, maximum, params } }: { issue: FieldIssue }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatDate, formatMoney, formatNumber } = useFormatters();
  const errorViews = useContext(FormScrollContext)?.errorViews;
  const viewRef = useRef<View>(null);

  const text = t(`validation.${isValidationKey(message) ? message : 'invalid'}`, {
    maximum: formatNumber(Number(maximum)),
    money: params?.money ? formatMoney(params.money) : '',
    date: params?.date ? formatDate(params.date) : '',
  });

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
  }, [text]);

  useEffect(() => {
    const view = viewRef.current;
    if (!view) return;
    errorViews?.add(view);
    return () => {
      errorViews?.delete(view);
    };
  }, [errorViews]);

  return (
    <View ref={viewRef} accessible role="alert" style={styles.row}>
      <LineIcon
        textVariant="label"
        name="alert-circle-outline"
        size={iconSize.chip}
        color={colors.danger}
      />
      <Text variant="label" color="danger" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

/** Shows and announces a validation issue. Renders nothing without one. */
export function FieldError({ issue }: { issue: FieldIssue | undefined }) {
  return issue && <FieldErrorMessage issue={issue} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm, paddingTop: spacing.sm },
  text: { flex: 1 },
});
