import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ButtonProps } from '@/components/ui/button';
import { FooterSummary } from '@/components/ui/footer-summary';
import { useFormatter } from '@/context/settings-context';
import { sumBy } from '@/lib/collections';
import { hasUnitPrice } from '@/lib/model';

import type { MovementControl } from './form-values';
import { type LineContext, previewLine } from './line-context';

interface MovementTotalProps {
  control: MovementControl;
  context: LineContext;
  button: ButtonProps;
}

/** The only part of the form that watches every line, so that typing in one line renders no other. */
export function MovementTotal({ control, context, button }: MovementTotalProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const previews = useWatch({ control, name: 'lines' }).map((line) => previewLine(line, context, formatter));
  const units = t('common.units', { count: sumBy(previews, (preview) => preview.quantity) });
  return hasUnitPrice(context.type) ? (
    <FooterSummary
      caption={units}
      total={formatter.formatMoney(sumBy(previews, (preview) => preview.amount))}
      button={button}
    />
  ) : (
    <FooterSummary caption={t('products.count', { count: previews.length })} total={units} button={button} />
  );
}
