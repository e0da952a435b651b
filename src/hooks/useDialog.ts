import { createContext, type ReactNode } from 'react';

import type { ButtonVariant } from '@/components/Button';

import { useRequiredContext } from './useRequiredContext';

export interface DialogAction {
  label: string;
  variant: ButtonVariant;
  onPress: () => void;
}

export interface DialogOptions {
  title: string;
  message: string;
  /** Rendered below the message, outside the navigator. */
  content?: ReactNode;
  /** Each action also closes the dialog. */
  actions?: DialogAction[];
  cancelLabel?: string;
}

export const DialogContext = createContext<((options: DialogOptions) => void) | null>(null);

/** Returns the function that opens a dialog. On iOS a sheet covers it, so close the sheet first. */
export function useDialog() {
  return useRequiredContext(DialogContext, 'DialogContext');
}
