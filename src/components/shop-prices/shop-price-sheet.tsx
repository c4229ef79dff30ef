import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormAmountField } from '@/components/forms/form-text-field';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { SheetContent } from '@/components/ui/sheet-content';
import { useFormatter } from '@/context/settings-context';
import type { ShopPrice } from '@/db/repos/shop-prices';
import { useActionRunner } from '@/hooks/use-action-runner';
import { TRANSLATED_ERROR_TYPE, useErrorMessages } from '@/hooks/use-error-messages';
import { useNotifySaved } from '@/hooks/use-notify-saved';
import { useSetShopPriceMutation } from '@/hooks/use-shop-prices';
import type { Id, MinorUnits } from '@/lib/model';
import { createShopPriceFormSchema } from '@/lib/schemas/shop-price';

interface ShopPriceSheetProps {
  shopId: Id;
  price: ShopPrice;
  onClose(): void;
}

export function ShopPriceSheet({ shopId, price, onClose }: ShopPriceSheetProps) {
  const { t } = useTranslation();
  const { numberFormat, formatAmountInput, formatMoney } = useFormatter();
  const { getErrorMessage } = useErrorMessages();
  const notifySaved = useNotifySaved();
  const setShopPrice = useSetShopPriceMutation();
  const { productId, productName, standardPrice, shopPrice } = price;
  const { control, handleSubmit, setError } = useForm({
    resolver: standardSchemaResolver(createShopPriceFormSchema(numberFormat)),
    defaultValues: { sellPrice: formatAmountInput(shopPrice ?? standardPrice) },
  });
  const { runAction, isRunning } = useActionRunner((error) =>
    setError('sellPrice', { type: TRANSLATED_ERROR_TYPE, message: getErrorMessage(error) }),
  );

  async function savePrice({ sellPrice }: { sellPrice: MinorUnits | null }): Promise<void> {
    await setShopPrice.mutateAsync({ shopId, productId, sellPrice });
    onClose();
    notifySaved(t('payments.prices.saved'));
  }

  const submitPrice = () => runAction(handleSubmit(savePrice));
  return (
    <Sheet
      title={productName}
      onClose={onClose}
      footer={
        <>
          <Button label={t('common.save')} isLoading={isRunning} onPress={submitPrice} />
          {shopPrice !== null && (
            <Button
              label={t('payments.prices.reset')}
              variant="plain"
              onPress={() => runAction(() => savePrice({ sellPrice: null }))}
            />
          )}
        </>
      }
    >
      <SheetContent>
        <FormAmountField
          control={control}
          name="sellPrice"
          label={t('payments.prices.field')}
          hint={t('payments.prices.standard', { price: formatMoney(standardPrice) })}
          autoFocus
          isLast
          onSubmitEditing={submitPrice}
        />
      </SheetContent>
    </Sheet>
  );
}
