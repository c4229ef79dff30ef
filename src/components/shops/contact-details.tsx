import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { LabeledText } from '@/components/ui/labeled-text';
import { Section } from '@/components/ui/section';
import { formatAddress } from '@/lib/contact-links';
import type { Shop } from '@/lib/model';

export function ContactDetails({ shop }: { shop: Shop }) {
  const { t } = useTranslation();
  const details = [
    { label: t('shops.fields.contactName'), text: shop.contactName },
    { label: t('shops.fields.phone'), text: shop.phone },
    { label: t('shops.fields.email'), text: shop.email },
    { label: t('shops.fields.address'), text: formatAddress(shop) },
    { label: t('shops.fields.notes'), text: shop.notes },
  ].flatMap(({ label, text }) => (text ? [{ label, text }] : []));

  if (details.length === 0) return null;
  return (
    <Section title={t('shops.sections.details')}>
      <Card>
        {details.map((detail) => (
          <LabeledText key={detail.label} {...detail} />
        ))}
      </Card>
    </Section>
  );
}
