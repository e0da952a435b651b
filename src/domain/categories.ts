import { z } from 'zod';

import type { AppData, Changes } from './appData';
import { getRecord, removeRecord, replaceRecord } from './records';
import { type Category, PALETTE_NAMES, type PaletteName } from './schemas/category';
import { sortRecords } from './sorting';
import { createUniqueNameSchema } from './uniqueNames';

/** Gray is reserved for uncategorised reminders. */
export const CATEGORY_COLORS = PALETTE_NAMES.filter((name) => name !== 'gray');

export type CategoryInput = Pick<Category, 'name' | 'icon' | 'color'>;

export function createCategoryInputSchema(categories: readonly Category[], editedId?: string) {
  return z.object({
    name: createUniqueNameSchema(categories, editedId),
    icon: z.string(),
    color: z.enum(PALETTE_NAMES),
  });
}

/** Returns the first colour that no category has, if one remains. */
export function suggestCategoryColor(categories: readonly Category[]): PaletteName {
  const isUnused = (color: PaletteName) => categories.every((category) => category.color !== color);
  return CATEGORY_COLORS.find(isUnused) ?? 'mint';
}

export function sortCategories(categories: readonly Category[]): Category[] {
  return sortRecords(categories, (first, second) => first.sortOrder - second.sortOrder);
}

export function addCategory(data: AppData, input: CategoryInput, id: string): Changes {
  const sortOrder = Math.max(-1, ...data.categories.map((category) => category.sortOrder)) + 1;
  return { categories: [...data.categories, { id, ...input, sortOrder }] };
}

export function updateCategory(data: AppData, categoryId: string, input: CategoryInput): Changes {
  const category = { ...getRecord(data.categories, categoryId), ...input };
  return { categories: replaceRecord(data.categories, category) };
}

export function reorderCategories(data: AppData, orderedIds: readonly string[]): Changes {
  return {
    categories: data.categories.map((category) => {
      const sortOrder = orderedIds.indexOf(category.id);
      return sortOrder === category.sortOrder ? category : { ...category, sortOrder };
    }),
  };
}

export function deleteCategory(data: AppData, categoryId: string): Changes {
  return {
    categories: removeRecord(data.categories, categoryId),
    reminders: data.reminders.map((reminder) =>
      reminder.categoryId === categoryId ? { ...reminder, categoryId: null } : reminder,
    ),
  };
}
