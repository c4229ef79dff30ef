import { useTranslation } from 'react-i18next';

import { InitialsTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { useFormatter } from '@/context/settings-context';
import type { ShelfStock } from '@/db/repos/stock';
import { joinParts } from '@/lib/text';

interface ShelfRowProps {
  shelf: ShelfStock;
  /** Shop detail names each row's product, and Product detail its shop. */
  subject: 'product' | 'shop';
  onPress(): void;
}

/** One product's stock at one shop, with the figures that it comes from. */
export function ShelfRow({ shelf, subject, onPress }: ShelfRowProps) {
  const { t } = useTranslation();
  const { formatInteger, formatMoney } = useFormatter();
  const [id, name] =
    subject === 'product' ? [shelf.productId, shelf.productName] : [shelf.shopId, shelf.shopName];
  const quantities = [
    ['delivered', shelf.deliveredQuantity],
    ['sold', shelf.soldQuantity],
    ['returned', shelf.returnedQuantity],
    ['lost', shelf.lostQuantity],
  ] as const;
  return (
    <ListRow
      leading={<InitialsTile id={id} name={name} />}
      title={name}
      subtitle={joinParts(
        quantities.map(
          ([kind, quantity]) =>
            quantity > 0 && t(`shops.shelf.${kind}`, { quantity: formatInteger(quantity) }),
        ),
      )}
      value={formatInteger(shelf.quantity)}
      valueColor={shelf.quantity === 0 ? 'secondaryText' : 'text'}
      detail={formatMoney(shelf.sellPrice)}
      onPress={onPress}
    />
  );
}
