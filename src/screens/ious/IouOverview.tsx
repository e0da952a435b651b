import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { FieldRow } from '@/components/form/FieldRow';
import { SectionHeading } from '@/components/Heading';
import { LineIcon } from '@/components/LineIcon';
import { Text } from '@/components/Text';
import { isIouOverdue } from '@/domain/iouDates';
import type { Iou } from '@/domain/schemas/iou';
import { useData, useToday } from '@/hooks/useAppStore';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/hooks/useTranslation';
import { joinDetails } from '@/i18n/joinDetails';
import { createThemedStyles } from '@/theme/ThemeContext';
import { iconSize, minHeight, spacing } from '@/theme/tokens';

import { IouHeading } from './IouHeading';
import { RepaymentProgress } from './RepaymentProgress';

function DueRows({ iou, dueDate }: { iou: Iou; dueDate: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate, formatDueText, formatTime } = useFormatters();
  const { defaultNotifyTime } = useData('settings');
  const today = useToday();
  const isOpen = iou.status === 'open';
  const color = isIouOverdue(iou, today) ? 'danger' : 'text';

  return (
    <>
      <FieldRow
        icon="calendar-clock-outline"
        label={t('ious.detail.due')}
        titleColor={color}
        isTitleShort
        trailing={
          <Text weight="bold" color={color} style={styles.dueText}>
            {joinDetails([formatDate(dueDate, 'short', today), isOpen && formatDueText(dueDate)])}
          </Text>
        }
      />
      {isOpen && iou.notificationEnabled && dueDate >= today && (
        <FieldRow
          icon="bell-outline"
          label={t('ious.detail.notification')}
          value={formatTime(defaultNotifyTime)}
        />
      )}
    </>
  );
}

function NoteRow({ note }: { note: string }) {
  const styles = useStyles();

  return (
    <View style={styles.noteRow}>
      <LineIcon textVariant="row" name="text" />
      <Text selectable variant="row" style={styles.note}>
        {note}
      </Text>
    </View>
  );
}

/** Everything on the detail screen above the history entries. */
export function IouOverview({ iou, repaidAmount }: { iou: Iou; repaidAmount: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatRelativeDate } = useFormatters();

  return (
    <>
      <IouHeading iou={iou} repaidAmount={repaidAmount} />
      {iou.kind === 'money' && repaidAmount > 0 && (
        <RepaymentProgress iou={iou} repaidAmount={repaidAmount} />
      )}
      {iou.settledAt !== null && (
        <FieldRow
          icon="check-circle-outline"
          label={t('ious.settled')}
          titleColor="brandText"
          value={formatRelativeDate(iou.settledAt)}
          hasChevron
          onPress={() => navigation.navigate('SettledDateSheet', { iouId: iou.id })}
        />
      )}
      {iou.dueDate !== null && <DueRows iou={iou} dueDate={iou.dueDate} />}
      {iou.note !== '' && <NoteRow note={iou.note} />}
      <SectionHeading title={t('common.history')} />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  dueText: { maxWidth: '100%' },
  noteRow: {
    flexDirection: 'row',
    gap: spacing.lg,
    paddingVertical: (minHeight.fieldRow - iconSize.row) / 2,
    borderBottomWidth: 1,
    borderColor: colors.separator,
  },
  note: { flex: 1 },
}));
