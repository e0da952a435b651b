import type { SectionName, Settings, SortOrders } from '@/domain/schemas/settings';

import type { ActionContext } from './actionContext';

export function createSettingsActions({ getData, commitChanges }: ActionContext) {
  const updateSettings = (values: Partial<Settings>) =>
    commitChanges({ settings: { ...getData().settings, ...values } });

  return {
    updateSettings,
    setSortOrder: <Section extends SectionName>(section: Section, sortOrder: SortOrders[Section]) =>
      updateSettings({ sortOrders: { ...getData().settings.sortOrders, [section]: sortOrder } }),
  };
}
