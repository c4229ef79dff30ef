import { createRequiredContext } from './required-context';

/** Closes the database and shows the startup error for `error`, from which a backup can be restored. */
export const [AbandonDatabaseContext, useAbandonDatabase] =
  createRequiredContext<(error: unknown) => void>('abandon database');
