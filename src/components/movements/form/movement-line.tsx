import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { FieldError } from '@/components/ui/field-error';
import { IconButton } from '@/components/ui/icon-button';
import { Stepper } from '@/components/ui/stepper';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { SPACING } from '@/constants/theme';
import { useFormatter } from '@/context/settings-context';
import { useErrorMessages } from '@/hooks/use-error-messages';
import { translateShortage } from '@/lib/error-messages';
import { hasUnitPrice, type Product } from '@/lib/model';

import type { MovementControl } from './form-values';
import {
  describeAvailability,
  getAvailableQuantity,
  getDefaultPrices,
  type LineContext,
  previewLine,
} from './line-context';

const MIN_PRICE_WIDTH = 104;
const DIGIT_WIDTH = 9;

interface LineHeadingProps {
  product: Product;
  availability: string | undefined;
  onRemove(): void;
}

function LineHeading({ product, availability, onRemove }: LineHeadingProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.heading}>
      <Text variant="strong" style={styles.name}>
        {product.name}
        {availability !== undefined && (
          <Text variant="caption" color="secondaryText">{`  ·  ${availability}`}</Text>
        )}
      </Text>
      <IconButton
        label={t('movements.form.removeLine', { product: product.name })}
        icon="close-circle"
        variant="muted"
        onPress={onRemove}
      />
    </View>
  );
}

interface MovementLineProps {
  control: MovementControl;
  index: number;
  product: Product;
  context: LineContext;
  /** False for an edit, whose own units are already out of the stock, and for adding stock. */
  checksAvailability: boolean;
  /** Absent for an edit, whose one line has its product in a picker above. */
  onRemove?(index: number): void;
}

export function MovementLine({
  control,
  index,
  product,
  context,
  checksAvailability,
  onRemove,
}: MovementLineProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { fontScale } = useWindowDimensions();
  const { getFieldMessage } = useErrorMessages();
  const quantity = useController({ control, name: `lines.${index}.quantity` });
  const unitPrice = useController({ control, name: `lines.${index}.unitPrice` });
  const { type, shop } = context;
  const line = { productId: product.id, quantity: quantity.field.value, unitPrice: unitPrice.field.value };
  const preview = previewLine(line, context, formatter);

  function getShortageMessage(): string | undefined {
    const availableQuantity = getAvailableQuantity(context, product.id);
    if (!checksAvailability || availableQuantity === undefined || preview.quantity <= availableQuantity)
      return undefined;
    if (type === 'refund') return t('errors.refundExceedsSales', { product: product.name, shop: shop?.name });
    const shopName = type === 'restock' ? null : (shop?.name ?? null);
    const missingQuantity = preview.quantity - availableQuantity;
    return translateShortage(
      { productId: product.id, productName: product.name, shopName, availableQuantity, missingQuantity },
      true,
      t,
    );
  }

  const quantityError = getFieldMessage(quantity.fieldState.error) ?? getShortageMessage();
  const priceText =
    line.unitPrice ?? formatter.formatAmountInput(getDefaultPrices(context, product.id).unitPrice);
  const priceWidth = Math.max(
    MIN_PRICE_WIDTH,
    (priceText + formatter.currencySymbol).length * DIGIT_WIDTH + SPACING.xxl,
  );
  return (
    <View style={styles.line}>
      {onRemove && (
        <LineHeading
          product={product}
          availability={describeAvailability(context, product.id, t)}
          onRemove={() => onRemove(index)}
        />
      )}
      <View style={styles.controls}>
        <Stepper
          label={t('movements.form.quantityOf', { product: product.name })}
          value={line.quantity}
          onChangeText={quantity.field.onChange}
          isInvalid={quantityError !== undefined}
        />
        {hasUnitPrice(type) && (
          <>
            <View style={[styles.price, { width: priceWidth * fontScale }]}>
              <TextField
                kind="decimal"
                label={t('movements.form.priceOf', { product: product.name })}
                isLabelHidden
                prefix={formatter.currencySymbol}
                value={priceText}
                onChangeText={unitPrice.field.onChange}
                isInvalid={unitPrice.fieldState.invalid}
              />
            </View>
            <Text variant="strong" align="right" isTabular style={styles.amount}>
              {formatter.formatMoney(preview.amount)}
            </Text>
          </>
        )}
      </View>
      <FieldError message={quantityError} />
      <FieldError message={getFieldMessage(unitPrice.fieldState.error)} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { padding: SPACING.md, gap: SPACING.xs },
  // The remove button's touch target reaches into the line's padding.
  heading: {
    marginTop: -SPACING.md,
    marginRight: -SPACING.sm,
    marginBottom: -SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
  },
  name: { flex: 1, paddingVertical: SPACING.sm },
  controls: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  price: { maxWidth: '100%' },
  amount: { marginLeft: 'auto' },
});
