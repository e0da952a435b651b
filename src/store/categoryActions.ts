import {
  addCategory,
  type CategoryInput,
  deleteCategory,
  reorderCategories,
  updateCategory,
} from '@/domain/categories';

import type { ActionContext } from './actionContext';

export function createCategoryActions({ getData, commitChanges, createId }: ActionContext) {
  return {
    /** Returns the id of the new category. */
    addCategory: (input: CategoryInput) => {
      const categoryId = createId();
      commitChanges(addCategory(getData(), input, categoryId));
      return categoryId;
    },
    updateCategory: (categoryId: string, input: CategoryInput) =>
      commitChanges(updateCategory(getData(), categoryId, input)),
    reorderCategories: (orderedIds: string[]) =>
      commitChanges(reorderCategories(getData(), orderedIds)),
    deleteCategory: (categoryId: string) => commitChanges(deleteCategory(getData(), categoryId)),
  };
}
