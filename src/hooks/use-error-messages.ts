import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/context/settings-context';
import { translateError, translateValidationCode } from '@/lib/error-messages';
import type { ValidationCode } from '@/lib/errors';

/** A form error's `type` when its message is already translated. Any other message is a ValidationCode. */
export const TRANSLATED_ERROR_TYPE = 'translated';

export function useErrorMessages() {
  const { t } = useTranslation();
  const { currencySymbol, numberFormat } = useFormatter();
  const currency = { currencySymbol, currencyDecimals: numberFormat.currencyDecimals };

  return {
    getErrorMessage: (error: unknown) => translateError(error, t, currency),
    getFieldMessage(fieldError: { type?: string; message?: string } | undefined): string | undefined {
      if (!fieldError?.message || fieldError.type === TRANSLATED_ERROR_TYPE) return fieldError?.message;
      return translateValidationCode(fieldError.message as ValidationCode, t, currency);
    },
  };
}
