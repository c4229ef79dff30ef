import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DATA_SET_APPEARANCE } from '@/components/export/data-set-appearance';
import { excludeArchived, toShopOption } from '@/components/movements/catalog-options';
import { Button } from '@/components/ui/button';
import type { IconName } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { OptionRow } from '@/components/ui/option-row';
import { RowGroup } from '@/components/ui/row-group';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Section } from '@/components/ui/section';
import { Select } from '@/components/ui/select';
import { Text } from '@/components/ui/text';
import type { Tone } from '@/constants/theme';
import type { Catalog } from '@/db/screens/movement-form';
import type { ImportFlow, ImportTarget } from '@/hooks/use-import-flow';
import { useShareFile } from '@/hooks/use-share-file';
import { formatInteger } from '@/lib/format-number';
import { IMPORT_KINDS, type ImportKind } from '@/lib/import/answers';
import { MAX_CSV_ROWS, MAX_IMPORT_FILE_MEGABYTES, MAX_XLSX_ROWS } from '@/lib/import/limits';
import { formatTemplate, TEMPLATE_FIELDS } from '@/lib/import/templates';

import { FlowFooter } from './flow-footer';

const KIND_APPEARANCE: Record<ImportKind, { icon: IconName; tone: Tone }> = {
  shops: DATA_SET_APPEARANCE.shops,
  products: DATA_SET_APPEARANCE.products,
  'opening-stock': DATA_SET_APPEARANCE.stock,
  movements: DATA_SET_APPEARANCE.movements,
  sales: { icon: 'receipt', tone: 'green' },
};
const SHOP_FROM_FILE = '';

function TemplateRow({ kind }: { kind: ImportKind }) {
  const { t } = useTranslation();
  const { shareFile } = useShareFile();
  const shareTemplate = () =>
    shareFile({
      nameParts: [t('import.template.fileName'), t(`import.kinds.${kind}.title`)],
      extension: 'csv',
      premiumReason: null,
      writeContent: (write) => write(formatTemplate(kind, t)),
    });
  return (
    <RowGroup>
      <ListRow
        title={t('import.template.title')}
        subtitle={TEMPLATE_FIELDS[kind].map((field) => t(`columns.${field}`)).join(', ')}
        leading={<IconTile icon="share-outline" />}
        hasChevron
        onPress={shareTemplate}
      />
    </RowGroup>
  );
}

interface StartStepProps {
  flow: ImportFlow;
  catalog: Catalog;
  target: ImportTarget;
  onChangeTarget(target: ImportTarget): void;
}

export function StartStep({ flow, catalog, target, onChangeTarget }: StartStepProps) {
  const { t } = useTranslation();
  const { kind } = target;
  const [hasTriedToPick, setHasTriedToPick] = useState(false);
  const isForShop = kind === 'sales' || kind === 'opening-stock';
  const shopId = isForShop ? catalog.shops.find((shop) => shop.id === target.shopId)?.id : undefined;
  const lacksShop = kind === 'sales' && shopId === undefined;
  const shopOptions = excludeArchived(catalog.shops, shopId).map(toShopOption);
  const fileOptions = kind === 'sales' ? [] : [{ value: SHOP_FROM_FILE, label: t('import.shopFromFile') }];
  const lacksCatalog =
    (isForShop || kind === 'movements') && (catalog.shops.length === 0 || catalog.products.length === 0);

  function pickFile(): void {
    setHasTriedToPick(true);
    if (!lacksShop) flow.pickFile({ kind, shopId });
  }

  const footer = (
    <FlowFooter flow={flow}>
      {lacksCatalog && <Notice kind="info" message={t('import.catalogFirst')} />}
      {isForShop && !lacksCatalog && (
        <Select
          label={t('columns.shop')}
          isLabelHidden
          icon="storefront-outline"
          placeholder={t('import.chooseShop')}
          error={hasTriedToPick && lacksShop ? t('validation.shopRequired') : undefined}
          options={[...fileOptions, ...shopOptions]}
          value={shopId ?? SHOP_FROM_FILE}
          onChange={(value) => onChangeTarget({ kind, shopId: value })}
        />
      )}
      <Button
        label={t('import.chooseFile')}
        icon="document-attach-outline"
        isDisabled={lacksCatalog}
        onPress={pickFile}
      />
    </FlowFooter>
  );

  return (
    <Screen title={t('import.title')} subtitle={t('import.subtitle')} leading="back" footer={footer}>
      <ScrollContent>
        <Section title={t('import.kindQuestion')}>
          <RowGroup>
            {IMPORT_KINDS.map((value) => (
              <OptionRow
                key={value}
                option={{
                  value,
                  label: t(`import.kinds.${value}.title`),
                  description: t(`import.kinds.${value}.description`),
                  ...KIND_APPEARANCE[value],
                }}
                isSelected={value === kind}
                onPress={() => onChangeTarget({ ...target, kind: value })}
              />
            ))}
          </RowGroup>
        </Section>
        <TemplateRow kind={kind} />
        <Text variant="caption" color="secondaryText" align="center">
          {t('import.limits', {
            maxMegabytes: MAX_IMPORT_FILE_MEGABYTES,
            maxCsvRows: formatInteger(MAX_CSV_ROWS),
            maxXlsxRows: formatInteger(MAX_XLSX_ROWS),
          })}
        </Text>
      </ScrollContent>
    </Screen>
  );
}
