import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button/Button';
import { Dialog } from '../../components/Overlay/Dialog';
import { TextField } from '../../components/TextField/TextField';
import {
  findCategoryNameError,
  suggestCategoryColor,
  type Category,
} from '../../domain/category';
import { MAX_NAME_LENGTH } from '../../domain/limits';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectCategories } from '../../store/selectors/library';
import { createCategory, updateCategory } from '../../store/thunks/categories';
import { ColorSwatches } from './ColorSwatches';

interface CategoryDialogProps {
  /** Without it the dialog creates a category. */
  category?: Category;
  onCreate?: (category: Category) => void;
  onClose: () => void;
}

export function CategoryDialog({
  category,
  onCreate,
  onClose,
}: CategoryDialogProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const runAction = useActionRunner();
  const categories = useAppSelector(selectCategories);
  const [name, setName] = useState(category?.name ?? '');
  const [colorHex, setColorHex] = useState(
    category?.colorHex ?? suggestCategoryColor(categories),
  );
  const [nameError, setNameError] = useState<string>();
  const [isSaving, setIsSaving] = useState(false);

  function handleNameChange(text: string) {
    setName(text);
    setNameError(undefined);
  }

  async function handleSave() {
    const fields = { name: name.trim(), colorHex };
    const errorCode = findCategoryNameError(
      fields.name,
      categories.filter(({ id }) => id !== category?.id),
    );
    if (errorCode) {
      setNameError(
        t(`categories.errors.${errorCode}`, { limit: MAX_NAME_LENGTH }),
      );
      return;
    }
    setIsSaving(true);
    await runAction('saveCategory', async () => {
      if (category) {
        await dispatch(updateCategory(category.id, fields));
      } else {
        const newCategory = await dispatch(createCategory(fields));
        onCreate?.(newCategory);
      }
      onClose();
    });
    setIsSaving(false);
  }

  return (
    <Dialog
      title={t(category ? 'categories.editTitle' : 'categories.newTitle')}
      actions={
        <>
          <Button
            label={t('common.cancel')}
            variant="secondary"
            onPress={onClose}
          />
          <Button
            label={t('common.save')}
            isBusy={isSaving}
            onPress={handleSave}
          />
        </>
      }>
      <TextField
        label={t('categories.name')}
        value={name}
        error={nameError}
        autoFocus
        autoCapitalize="words"
        enterKeyHint="done"
        onChangeText={handleNameChange}
        onSubmitEditing={isSaving ? undefined : handleSave}
      />
      <ColorSwatches value={colorHex} onChange={setColorHex} />
    </Dialog>
  );
}
