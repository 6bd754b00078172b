import type { ComponentProps } from 'react';
import { useOverlay } from '../../components/Overlay/OverlayContext';
import { CategoryDialog } from './CategoryDialog';

type DialogProps = Omit<ComponentProps<typeof CategoryDialog>, 'onClose'>;

/** Returns a function that opens the dialog to create or edit a category. */
export function useCategoryDialog() {
  const { showDialog } = useOverlay();
  return (props: DialogProps = {}) =>
    showDialog(close => <CategoryDialog {...props} onClose={close} />, {
      hasInput: true,
    });
}
