import { type Href, router } from 'expo-router';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import type { Tone } from '@/constants/theme';
import { useFormatter } from '@/context/settings-context';
import type { Alert } from '@/db/repos/alerts';
import type { Formatter } from '@/lib/formatter';
import { joinParts } from '@/lib/text';

const NAMED_PRODUCT_COUNT = 2;

interface AlertView {
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle: string;
  /** The screen that resolves the alert. */
  href: Href;
}

function summarizeNames(names: readonly string[], t: TFunction): string {
  const firstNames = names.slice(0, NAMED_PRODUCT_COUNT).join(t('alerts.nameSeparator'));
  const otherCount = names.length - NAMED_PRODUCT_COUNT;
  return otherCount > 0 ? t('alerts.namesAndMore', { names: firstNames, otherCount }) : firstNames;
}

function describeAlert(alert: Alert, t: TFunction, { formatMoney }: Formatter): AlertView {
  switch (alert.kind) {
    case 'unfinishedVisit':
      return {
        icon: 'clipboard',
        tone: 'accent',
        title: t('alerts.unfinishedVisit', { shop: alert.shopName }),
        subtitle: t('visits.countedProducts', { count: alert.countedProductCount }),
        href: `/shops/${alert.shopId}/visit`,
      };
    case 'overdueBalance':
      return {
        icon: 'time',
        tone: 'red',
        title: t('alerts.overdueBalance', { shop: alert.shopName }),
        subtitle: joinParts([
          formatMoney(alert.balance),
          t('payments.oldestUnpaidShort', { count: alert.unpaidDayCount }),
        ]),
        href: `/shops/${alert.shopId}/statement`,
      };
    case 'soldOut':
      return {
        icon: 'storefront',
        tone: 'violet',
        title: t('alerts.soldOut', { shop: alert.shopName }),
        subtitle: summarizeNames(alert.productNames, t),
        href: `/shops/${alert.shopId}/visit`,
      };
    case 'lowStock':
      return {
        icon: 'alert-circle',
        tone: 'amber',
        title: t('alerts.lowStock', { count: alert.productNames.length }),
        subtitle: summarizeNames(alert.productNames, t),
        href: '/products?filter=low',
      };
    case 'backupDue':
      return {
        icon: 'archive',
        tone: 'blue',
        title: t('alerts.backupDue'),
        subtitle: t('alerts.daysWithoutBackup', { dayCount: alert.dayCount }),
        href: '/data',
      };
  }
}

export function getAlertKey(alert: Alert): string {
  return 'shopId' in alert ? `${alert.kind}:${alert.shopId}` : alert.kind;
}

export function AlertRow({ alert }: { alert: Alert }) {
  const { t } = useTranslation();
  const { icon, tone, title, subtitle, href } = describeAlert(alert, t, useFormatter());
  // `navigate` would stack a second copy of the tabs over the list of all alerts.
  const openAlertTarget = () =>
    alert.kind === 'lowStock' && router.canDismiss() ? router.dismissTo(href) : router.navigate(href);
  return (
    <ListRow
      leading={<IconTile icon={icon} tone={tone} />}
      title={title}
      subtitle={subtitle}
      hasChevron
      onPress={openAlertTarget}
    />
  );
}
