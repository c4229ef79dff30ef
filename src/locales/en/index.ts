import alerts from './alerts';
import backup from './backup';
import columns from './columns';
import common from './common';
import currency from './currency';
import errors from './errors';
import exportMessages from './export';
import files from './files';
import home from './home';
import importMessages from './import';
import movements from './movements';
import payments from './payments';
import premium from './premium';
import privacy from './privacy';
import products from './products';
import reports from './reports';
import settings from './settings';
import shops from './shops';
import startup from './startup';
import statements from './statements';
import updates from './updates';
import validation from './validation';
import visits from './visits';

export const en = {
  alerts,
  backup,
  columns,
  common,
  currency,
  errors,
  export: exportMessages,
  files,
  home,
  import: importMessages,
  movements,
  payments,
  premium,
  privacy,
  products,
  reports,
  settings,
  shops,
  startup,
  statements,
  updates,
  validation,
  visits,
};
