import { useMemo } from 'react';

import { toLocalDate } from '@/domain/dates';
import { OWNER_ID } from '@/domain/schemas/person';
import type { TurnEvent } from '@/domain/schemas/rotation';
import { useFormatters } from '@/hooks/useFormatters';
import { usePersonName } from '@/hooks/usePersonName';
import { useTranslation } from '@/hooks/useTranslation';

/** Returns the formatters for sentences about a member, whose grammar differs for the owner. */
export function useTurnText() {
  const { t } = useTranslation();
  const { formatDatePhrase } = useFormatters();
  const getPersonName = usePersonName();

  return useMemo(() => {
    // i18next uses the `_owner` variant of a key if it exists, and the plain key otherwise.
    const getOptions = (personId: string) => ({
      name: getPersonName(personId),
      context: personId === OWNER_ID ? 'owner' : undefined,
    });

    return {
      /** Returns "Noor is up". */
      formatCurrentMember: (personId: string) => t('turns.isUp', getOptions(personId)),
      /** Returns "Then Noor". */
      formatNextMember: (personId: string) => t('turns.detail.nextMember', getOptions(personId)),
      /** Returns "Up after Noor". */
      formatPrecedingMember: (personId: string) => t('turns.upAfter', getOptions(personId)),
      /** Returns "Noor done". */
      formatEvent: (action: TurnEvent['action'], personId: string) =>
        t(`turns.event.${action}`, getOptions(personId)),
      /** Returns "Noor did it yesterday". */
      formatLatestEvent: ({ action, personId, date }: TurnEvent) =>
        t(`turns.latestEvent.${action}`, {
          ...getOptions(personId),
          date: formatDatePhrase(toLocalDate(date)),
        }),
    };
  }, [formatDatePhrase, getPersonName, t]);
}
