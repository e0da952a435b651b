import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { ReminderInput } from '@/domain/reminders';
import type { IouDirection } from '@/domain/schemas/iou';
import type { MustType } from '@/domain/schemas/must';
import type { SectionName } from '@/domain/schemas/settings';

export type TabParamList = Record<SectionName, undefined>;

export type ReminderPreset = Partial<
  Pick<ReminderInput, 'title' | 'categoryId' | 'intervalCount' | 'intervalUnit'>
>;

/** An editor or sheet creates a record if its optional record id is absent. */
export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;

  ReminderDetail: { reminderId: string };
  ReminderEdit: { reminderId?: string; preset?: ReminderPreset };
  CompletionSheet: { reminderId: string; completionId?: string };
  PostponeSheet: { reminderId: string };

  Categories: undefined;
  CategoryEdit: { categoryId?: string; pickerId?: string };
  CategoryPickerSheet: { pickerId: string; selectedId: string | null };

  People: undefined;
  PersonDetail: { personId: string };
  PersonSheet: { personId?: string; presetName?: string };
  PersonPickerSheet: {
    pickerId: string;
    /** `optional` also offers "No one". `members` allows several and offers the owner. */
    mode: 'required' | 'optional' | 'members';
    selectedIds: string[];
    title?: string;
  };

  ShoutGroupDetail: { groupId: string };
  ShoutGroupEdit: { groupId?: string };
  ShoutSheet: { groupId: string; shoutId?: string };

  RotationDetail: { rotationId: string };
  RotationEdit: { rotationId?: string };
  CurrentMemberSheet: { rotationId: string };

  IouDetail: { iouId: string };
  IouEdit: { iouId?: string; direction?: IouDirection; personId?: string };
  RepaymentSheet: { iouId: string; repaymentId?: string };
  SettledDateSheet: { iouId: string };

  MustDetail: { mustId: string };
  MustEdit: { mustId?: string; type?: MustType };
  RatingSheet: { mustId: string };

  Search: undefined;
  Settings: undefined;
  Restore: undefined;
};

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;
