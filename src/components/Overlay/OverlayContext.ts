import type { IconDefinition } from '@fortawesome/free-solid-svg-icons';
import {
  createContext,
  useContext,
  type ReactNode,
  type RefObject,
} from 'react';
import type { View } from 'react-native';
import type { Action } from '../Button/Button';

export interface ToastOptions {
  message: string;
  /** Defaults to `success`. */
  tone?: 'success' | 'danger' | 'info';
  action?: Action;
}

export interface ConfirmationOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface MenuItem extends Action {
  caption?: string;
  isCaptionMono?: boolean;
  icon?: IconDefinition;
  /** The color of a leading dot. */
  color?: string;
  isSelected?: boolean;
  isDestructive?: boolean;
}

export interface MenuOptions {
  title?: string;
  /** The control that the menu opens beside. Without it the menu is centered. */
  anchor?: RefObject<View | null>;
  items: MenuItem[];
}

export interface DialogOptions {
  /** A press outside the dialog then leaves it open, and its text intact. */
  hasInput?: boolean;
  /** Called however the dialog closes. */
  onClose?: () => void;
}

export type RenderLayer = (close: () => void) => ReactNode;

export interface Overlay {
  showToast(options: ToastOptions): void;
  /** Resolves to false when the user cancels or dismisses the dialog. */
  requestConfirmation(options: ConfirmationOptions): Promise<boolean>;
  showMenu(options: MenuOptions): void;
  /** Returns a function that closes the dialog. */
  showDialog(render: RenderLayer, options?: DialogOptions): () => void;
  closeTopLayer(): void;
}

export const OverlayContext = createContext<Overlay | null>(null);
export const OverlayOpenContext = createContext(false);

/** The returned object and its functions keep their identity. */
export function useOverlay(): Overlay {
  const overlay = useContext(OverlayContext);
  if (!overlay) {
    throw new Error('useOverlay requires an OverlayProvider');
  }
  return overlay;
}

/** Returns true while a dialog or a menu is open. */
export function useIsOverlayOpen(): boolean {
  return useContext(OverlayOpenContext);
}
