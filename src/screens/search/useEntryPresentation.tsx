import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Avatar } from '@/components/Avatar';
import { Emphasis } from '@/components/Emphasis';
import { IconTile } from '@/components/IconTile';
import { SECTION_ICONS } from '@/components/sectionIcons';
import { isPartlyRepaid } from '@/domain/repayments';
import type { SearchEntry } from '@/domain/searchIndex';
import { useToday } from '@/hooks/useAppStore';
import { useFormatters } from '@/hooks/useFormatters';
import { useRecord } from '@/hooks/useRecord';
import { useTranslation } from '@/hooks/useTranslation';
import { getPaletteForId } from '@/theme/paletteForId';

import { getCategoryAppearance } from '../categories/categoryAppearance';
import { MUST_TYPE_APPEARANCES } from '../musts/mustAppearance';
import { SHOUT_KIND_APPEARANCES } from '../shouts/shoutAppearance';

const LEADING_SIZE = 40;

interface EntryPresentation {
  leading: ReactNode;
  /** Replaces the title of the entry. */
  title?: string;
  namesPrefix?: string;
  /** Shown if the entry has no names. */
  namesFallback?: string;
  status?: ReactNode;
  openRecord: () => void;
}

/** Returns the parts of a result row that depend on the section. */
export function useEntryPresentation(entry: SearchEntry): EntryPresentation {
  const { section, record } = entry;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatDueText, formatMoney } = useFormatters();
  const today = useToday();
  const category = useRecord('categories', section === 'reminders' ? record.categoryId : null);

  switch (section) {
    case 'people':
      return {
        leading: <Avatar personId={record.id} size={LEADING_SIZE} />,
        openRecord: () => navigation.navigate('PersonDetail', { personId: record.id }),
      };
    case 'reminders':
      return {
        leading: <IconTile {...getCategoryAppearance(category)} size={LEADING_SIZE} />,
        namesFallback: t('categories.uncategorised'),
        status:
          record.nextDue < today ? (
            <Emphasis color="danger">{formatDueText(record.nextDue)}</Emphasis>
          ) : (
            formatDueText(record.nextDue)
          ),
        openRecord: () => navigation.navigate('ReminderDetail', { reminderId: record.id }),
      };
    case 'shouts':
      return {
        leading: <IconTile {...SHOUT_KIND_APPEARANCES[record.kind]} size={LEADING_SIZE} />,
        namesPrefix: t('search.prefixes.members'),
        openRecord: () => navigation.navigate('ShoutGroupDetail', { groupId: record.id }),
      };
    case 'turns':
      return {
        leading: (
          <IconTile
            icon={SECTION_ICONS.turns}
            palette={getPaletteForId(record.id)}
            size={LEADING_SIZE}
          />
        ),
        namesPrefix: t('search.prefixes.members'),
        openRecord: () => navigation.navigate('RotationDetail', { rotationId: record.id }),
      };
    case 'ious':
      return {
        leading: <Avatar personId={record.personId} size={LEADING_SIZE} />,
        title:
          record.kind === 'money' && isPartlyRepaid(record, entry.repaidAmount)
            ? `${entry.title.text} ${t('ious.ofTotal', { money: formatMoney(record) })}`
            : undefined,
        namesFallback: t('common.removedPerson'),
        status:
          record.settledAt === null
            ? t(`search.iou.${record.direction}`)
            : t('search.iou.settled', { date: formatDate(record.settledAt) }),
        openRecord: () => navigation.navigate('IouDetail', { iouId: record.id }),
      };
    case 'musts':
      return {
        leading: <IconTile {...MUST_TYPE_APPEARANCES[record.type]} size={LEADING_SIZE} />,
        namesPrefix: t('search.prefixes.recommender'),
        status: t(`search.must.${record.status}`),
        openRecord: () => navigation.navigate('MustDetail', { mustId: record.id }),
      };
  }
}
