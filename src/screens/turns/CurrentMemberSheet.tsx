import { Avatar } from '@/components/Avatar';
import { Sheet } from '@/components/layout/Sheet';
import { ChoiceRow } from '@/components/list/ChoiceRow';
import { SheetList } from '@/components/list/SheetList';
import { getCurrentMemberId } from '@/domain/rotations';
import type { Rotation } from '@/domain/schemas/rotation';
import { useActions } from '@/hooks/useAppStore';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { usePersonNameLookup } from '@/hooks/usePersonName';
import { useSaveAction } from '@/hooks/useSaveAction';
import { useSheetRecord } from '@/hooks/useSheetRecord';
import { useTranslation } from '@/hooks/useTranslation';
import { getPersonContext } from '@/i18n/personContext';
import type { ScreenProps } from '@/navigation/routes';

function CurrentMemberPicker({ rotation }: { rotation: Rotation }) {
  const { t } = useTranslation();
  const { setCurrentMember } = useActions();
  const getPersonName = usePersonNameLookup();
  const runSaveAction = useSaveAction();
  const closeScreen = useCloseScreen();
  const currentId = getCurrentMemberId(rotation);
  const members = rotation.memberIds.map((id) => ({ id }));

  const pickMember = (personId: string) => {
    const isSaved = runSaveAction(() => setCurrentMember(rotation.id, personId), {
      undoMessage: t('turns.isUp', {
        name: getPersonName(personId),
        context: getPersonContext(personId),
      }),
      hasHaptic: true,
    });
    if (isSaved) closeScreen();
  };

  return (
    <Sheet title={t('turns.detail.pickerTitle')} subtitle={rotation.name}>
      <SheetList
        data={members}
        selectedIndex={rotation.currentIndex}
        renderItem={({ item: { id } }) => (
          <ChoiceRow
            role="radio"
            title={getPersonName(id)}
            leading={<Avatar personId={id} />}
            isSelected={id === currentId}
            onPress={id === currentId ? closeScreen : () => pickMember(id)}
          />
        )}
      />
    </Sheet>
  );
}

export function CurrentMemberSheet({ route }: ScreenProps<'CurrentMemberSheet'>) {
  const rotation = useSheetRecord('rotations', route.params.rotationId);
  return rotation ? <CurrentMemberPicker rotation={rotation} /> : null;
}
