import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { toProductOption, toShopOption } from '@/components/movements/catalog-options';
import { ButtonRow } from '@/components/ui/button-row';
import { OptionSheet } from '@/components/ui/option-sheet';
import type { UnmatchedItem } from '@/lib/import/plan';
import type { Id } from '@/lib/model';

import { usePreview } from './preview-context';

/** Matches a name from the file to a stored shop or product. */
export function MatchSheet({ item, onClose }: { item: UnmatchedItem; onClose(): void }) {
  const { t } = useTranslation();
  const { catalog, answers, applyAnswers } = usePreview();
  const isShop = item.recordType === 'shop';

  function chooseRecord(recordId: Id | null): void {
    const field = isShop ? 'shopMatches' : 'productMatches';
    onClose();
    applyAnswers({ [field]: { ...answers[field], [item.key]: recordId } });
  }

  function openNewRecord(): void {
    onClose();
    router.navigate(isShop ? '/shops/new' : '/products/new');
  }

  return (
    <OptionSheet
      title={t('import.items.matchTitle', { label: item.label })}
      role="radio"
      options={isShop ? catalog.shops.map(toShopOption) : catalog.products.map(toProductOption)}
      selectedValues={item.recordId === null ? [] : [item.recordId]}
      onPressOption={chooseRecord}
      onClose={onClose}
      footer={
        <ButtonRow
          buttons={[
            {
              label: t(`import.items.${item.recordType}.add`),
              icon: 'add',
              variant: 'secondary',
              onPress: openNewRecord,
            },
            {
              label: t('import.actions.skipRows', { count: item.rowNumbers.length }),
              variant: 'plain',
              onPress: () => chooseRecord(null),
            },
          ]}
        />
      }
    />
  );
}
