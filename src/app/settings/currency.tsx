import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormFooter } from '@/components/forms/form-footer';
import { FormTextField } from '@/components/forms/form-text-field';
import { Card } from '@/components/ui/card';
import { Chip, ChipRow } from '@/components/ui/chip';
import { Field } from '@/components/ui/field';
import { FittedText } from '@/components/ui/fitted-text';
import { HeroCard } from '@/components/ui/hero-card';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { MAX_CURRENCY_DECIMALS } from '@/constants/limits';
import { useSettings } from '@/context/settings-context';
import { useFormActions } from '@/hooks/use-form-actions';
import { useNotifySaved } from '@/hooks/use-notify-saved';
import { useChangeCurrencyMutation } from '@/hooks/use-settings-mutations';
import { formatExampleAmount } from '@/lib/format-example';
import { currencySchema } from '@/lib/schemas/currency';

// Few keyboards have all of these.
const COMMON_SYMBOLS = ['$', '฿', '¥', '€', '£'];

const DECIMAL_OPTIONS = Array.from({ length: MAX_CURRENCY_DECIMALS + 1 }, (_, decimals) => ({
  value: decimals,
  label: String(decimals),
}));

export default function CurrencyScreen() {
  const { t } = useTranslation();
  const { currencySymbol, currencyDecimals } = useSettings();
  const notifySaved = useNotifySaved();
  const { mutateAsync: saveCurrency } = useChangeCurrencyMutation();
  const { control, handleSubmit, setValue, subscribe, formState } = useForm({
    resolver: standardSchemaResolver(currencySchema),
    defaultValues: { currencySymbol, currencyDecimals },
  });
  const typedSymbol = useWatch({ control, name: 'currencySymbol' }).trim();
  const { field: decimalsField } = useController({ control, name: 'currencyDecimals' });
  const { submitForm, leaveForm, reportInvalidFields, isSaving, errorMessage } = useFormActions({
    hasChanges: formState.isDirty,
    subscribe,
  });

  const saveForm = handleSubmit(async (currency) => {
    await saveCurrency(currency);
    notifySaved(t('currency.saved'));
    leaveForm();
  }, reportInvalidFields);

  return (
    <Screen
      title={t('currency.title')}
      leading="close"
      footer={
        <FormFooter
          label={t('common.save')}
          errorMessage={errorMessage}
          isSaving={isSaving}
          onSave={() => submitForm(saveForm)}
        />
      }
    >
      <ScrollContent>
        <HeroCard>
          <View accessible>
            <Text variant="caption" color="onHero">
              {t('currency.example')}
            </Text>
            <FittedText variant="display" color="onHero">
              {formatExampleAmount({
                currencySymbol: typedSymbol,
                currencyDecimals: decimalsField.value,
              })}
            </FittedText>
          </View>
        </HeroCard>
        <Card>
          <FormTextField
            control={control}
            name="currencySymbol"
            isLast
            autoCapitalize="none"
            autoCorrect={false}
            label={t('currency.symbol')}
            hint={t('currency.symbolHint')}
          />
          <ChipRow>
            {COMMON_SYMBOLS.map((symbol) => (
              <Chip
                key={symbol}
                label={symbol}
                isSelected={symbol === typedSymbol}
                onPress={() =>
                  setValue('currencySymbol', symbol, { shouldDirty: true, shouldValidate: true })
                }
              />
            ))}
          </ChipRow>
        </Card>
        <Card>
          <Field label={t('currency.decimals')} hint={t('currency.decimalsHint')}>
            <SegmentedControl
              label={t('currency.decimals')}
              options={DECIMAL_OPTIONS}
              value={decimalsField.value}
              onChange={decimalsField.onChange}
            />
          </Field>
        </Card>
      </ScrollContent>
    </Screen>
  );
}
