import { CATALOG_SCHEMA } from './catalog';
import { IMPORTS_SCHEMA } from './imports';
import { MOVEMENT_INDEXES } from './movement-indexes';
import { MOVEMENTS_SCHEMA } from './movements';
import { PAYMENTS_SCHEMA } from './payments';
import { SETTINGS_SCHEMA } from './settings';
import { VISITS_SCHEMA } from './visits';

export const INITIAL_SCHEMA = [
  CATALOG_SCHEMA,
  MOVEMENTS_SCHEMA,
  MOVEMENT_INDEXES,
  PAYMENTS_SCHEMA,
  VISITS_SCHEMA,
  IMPORTS_SCHEMA,
  SETTINGS_SCHEMA,
].join('\n');
