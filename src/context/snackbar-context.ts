import { createContext } from 'react';

import { createRequiredContext } from './required-context';

export interface SnackbarRequest {
  message: string;
  action?: { label: string; onPress(): void };
}

export const [SnackbarContext, useShowSnackbar] =
  createRequiredContext<(request: SnackbarRequest) => void>('snackbar');

/** The snackbar's height with its margin, or 0 when none shows. A floating button moves up by it. */
export const SnackbarHeightContext = createContext(0);

interface SnackbarControls {
  /** Sets the height of the footer or tab bar that the snackbar stays above. */
  setOffset(offset: number): void;
  /** Hides the snackbar if it offers an action. */
  dismissAction(): void;
}

export const [SnackbarControlsContext, useSnackbarControls] =
  createRequiredContext<SnackbarControls>('snackbar controls');
