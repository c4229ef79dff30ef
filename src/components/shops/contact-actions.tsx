import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { ButtonRow } from '@/components/ui/button-row';
import { useServices } from '@/context/services-context';
import { useShowSnackbar } from '@/context/snackbar-context';
import { createEmailUrl, createMapUrl, createPhoneUrl, formatAddress } from '@/lib/contact-links';
import type { Shop } from '@/lib/model';

/** Call, Email and Map, each shown when the shop has that detail. */
export function ContactActions({ shop }: { shop: Shop }) {
  const { t } = useTranslation();
  const { links } = useServices();
  const showSnackbar = useShowSnackbar();
  const address = formatAddress(shop);
  const actions = [
    { label: t('shops.contact.call'), icon: 'call', url: shop.phone && createPhoneUrl(shop.phone) },
    { label: t('shops.contact.email'), icon: 'mail', url: shop.email && createEmailUrl(shop.email) },
    { label: t('shops.contact.map'), icon: 'navigate', url: address && createMapUrl(address, Platform.OS) },
  ] as const;

  // iOS also rejects when the seller cancels its call prompt, so a failure gets a snackbar and not a dialog.
  const openUrl = (url: string) =>
    links.openUrl(url).catch(() => showSnackbar({ message: t('shops.contact.notOpened') }));
  const buttons = actions.flatMap(({ url, ...action }) =>
    url ? [{ ...action, variant: 'secondary' as const, onPress: () => openUrl(url) }] : [],
  );
  return buttons.length === 0 ? null : <ButtonRow buttons={buttons} />;
}
