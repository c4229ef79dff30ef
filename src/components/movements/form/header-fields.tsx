import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { DateField } from '@/components/ui/date-field';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Select } from '@/components/ui/select';
import { SPACING } from '@/constants/theme';
import { useErrorMessages } from '@/hooks/use-error-messages';
import { useOpenNewRecord } from '@/hooks/use-open-new-record';
import { type Id, MOVEMENT_TYPES, type Shop } from '@/lib/model';

import { toShopOption } from '../catalog-options';
import { MOVEMENT_APPEARANCE } from '../movement-appearance';
import type { MovementControl } from './form-values';

const DIRECTIONS = ['add', 'remove'] as const;

/** Below this width the shop keeps the line, and the date moves under it. */
const MIN_SHOP_WIDTH = 170;

interface HeaderFieldsProps {
  control: MovementControl;
  shops: readonly Shop[];
  onShopChange(shopId: Id): void;
}

/** The type, shop and date that all lines share. An adjustment has a direction instead of a shop. */
export function HeaderFields({ control, shops, onShopChange }: HeaderFieldsProps) {
  const { t } = useTranslation();
  const { getFieldMessage } = useErrorMessages();
  const { fontScale } = useWindowDimensions();
  const openNewShop = useOpenNewRecord('shops');
  const { field: type } = useController({ control, name: 'type' });
  const { field: direction } = useController({ control, name: 'direction' });
  const { field: date } = useController({ control, name: 'date' });
  const { field: shopId, fieldState: shopState } = useController({ control, name: 'shopId' });

  function changeShop(id: Id): void {
    if (id === shopId.value) return;
    shopId.onChange(id);
    onShopChange(id);
  }

  return (
    <>
      <Select
        label={t('movements.filters.type')}
        isLabelHidden
        options={MOVEMENT_TYPES.map((value) => ({
          value,
          label: t(`movements.typeOptions.${value}`),
          description: t(`movements.typeHints.${value}`),
          ...MOVEMENT_APPEARANCE[value],
        }))}
        value={type.value}
        onChange={type.onChange}
      />
      <View style={styles.row}>
        <View style={[styles.location, { flexBasis: MIN_SHOP_WIDTH * fontScale }]}>
          {type.value === 'adjust' ? (
            <SegmentedControl
              label={t('movements.typeOptions.adjust')}
              options={DIRECTIONS.map((value) => ({ value, label: t(`movements.form.direction.${value}`) }))}
              value={direction.value}
              onChange={direction.onChange}
            />
          ) : (
            <Select
              label={t('movements.filters.shopId')}
              isLabelHidden
              icon="storefront-outline"
              placeholder={t('movements.form.chooseShop')}
              options={shops.map(toShopOption)}
              value={shopId.value}
              onChange={changeShop}
              emptyMessage={t('shops.emptyTitle')}
              error={getFieldMessage(shopState.error)}
            />
          )}
        </View>
        <View style={styles.date}>
          <DateField label={t('common.date')} isLabelHidden value={date.value} onChange={date.onChange} />
        </View>
      </View>
      {shops.length === 0 && type.value !== 'adjust' && (
        <Button label={t('shops.add')} icon="add" variant="secondary" onPress={openNewShop} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  // The shop takes nearly all spare width. The date grows only when it wraps onto its own line.
  location: { flexGrow: 100, flexShrink: 1 },
  date: { flexGrow: 1 },
});
