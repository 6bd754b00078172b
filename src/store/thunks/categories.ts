import { findPayloads } from '../../database/recordRepository';
import { buildNextCategory, type Category } from '../../domain/category';
import { selectCategories } from '../selectors/library';
import type { AppThunk } from '../store';
import { commitLocalChanges } from './commitLocalChanges';

export type CategoryFields = Pick<Category, 'name' | 'colorHex'>;

export function createCategory(
  fields: CategoryFields,
): AppThunk<Promise<Category>> {
  return async (dispatch, getState, { createUuid }) => {
    const id = createUuid();
    const payload = {
      ...buildNextCategory(selectCategories(getState()), id, fields.name),
      ...fields,
    };
    await dispatch(
      commitLocalChanges(() => [{ type: 'category', id, payload }]),
    );
    return payload;
  };
}

function updateCategories(
  categoryIds: readonly string[],
  getFields: (category: Category) => Partial<Category>,
): AppThunk<Promise<void>> {
  return commitLocalChanges(async transaction => {
    const categories = await findPayloads(transaction, 'category', categoryIds);
    return categories.map(category => ({
      type: 'category',
      id: category.id,
      payload: { ...category, ...getFields(category) },
    }));
  });
}

export function updateCategory(id: string, fields: CategoryFields) {
  return updateCategories([id], () => fields);
}

export function reorderCategories(orderedIds: readonly string[]) {
  return updateCategories(orderedIds, ({ id }) => ({
    sortIndex: orderedIds.indexOf(id),
  }));
}

/** Rewrites no license: one whose category is gone reads as uncategorized. */
export function deleteCategory(id: string) {
  return commitLocalChanges(() => [{ type: 'category', id, payload: null }]);
}
