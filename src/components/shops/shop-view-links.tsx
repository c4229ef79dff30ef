import { type Href, router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '@/components/ui/chip';
import type { IconName } from '@/components/ui/icon';
import type { Shop } from '@/lib/model';

export const SHOP_VIEWS = ['stock', 'history', 'payments'] as const;
export type ShopView = (typeof SHOP_VIEWS)[number];

interface ShopLink {
  label: string;
  icon: IconName;
  href: Href;
}

/** The screens that belong to one view of Shop detail. */
export function ShopViewLinks({ shop, view }: { shop: Shop; view: ShopView }) {
  const { t } = useTranslation();
  const importLinks: ShopLink[] = shop.archived
    ? []
    : [
        {
          label: t('visits.importSales'),
          icon: 'document-attach-outline',
          href: `/import?kind=sales&shopId=${shop.id}`,
        },
      ];
  const links: Record<ShopView, ShopLink[]> = {
    stock: [
      { label: t('payments.prices.title'), icon: 'pricetag-outline', href: `/shops/${shop.id}/prices` },
      ...importLinks,
    ],
    history: [
      { label: t('visits.list.title'), icon: 'clipboard-outline', href: `/shops/${shop.id}/visits` },
      ...importLinks,
    ],
    payments: [
      {
        label: t('payments.addAdjustment'),
        icon: 'create-outline',
        href: `/payments/new?kind=adjustment&shopId=${shop.id}`,
      },
    ],
  };
  return (
    <ChipRow>
      {links[view].map(({ label, icon, href }) => (
        <Chip key={label} label={label} icon={icon} onPress={() => router.navigate(href)} />
      ))}
    </ChipRow>
  );
}
