import { createContext } from 'react';

import { createRequiredContext } from './required-context';

export interface SnackbarRequest {
  message: string;
  action?: { label: string; onPress(): void };
}

export const [SnackbarContext, useShowSnackbar] =
  createRequiredContext<(request: SnackbarRequest) => void>('snackbar');

/** The snackbar's height, or 0 when none shows. A floating button moves up by it. */
export const SnackbarHeightContext = createContext(0);
