import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OptionSheet } from '@/components/ui/option-sheet';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { useSettings } from '@/context/settings-context';
import { useActionRunner } from '@/hooks/use-action-runner';
import { useUpdateSettingsMutation } from '@/hooks/use-database-mutation';
import { formatExampleAmount } from '@/lib/format-example';
import type { LanguageSetting } from '@/lib/settings';
import { LANGUAGES } from '@/locales';

import { SettingsRow } from './settings-row';
import { ThemeSwatches } from './theme-swatches';

const LANGUAGE_SETTINGS: readonly LanguageSetting[] = ['system', ...LANGUAGES];

export function PreferencesSection() {
  const { t } = useTranslation();
  const settings = useSettings();
  const { mutateAsync: saveSettings } = useUpdateSettingsMutation();
  const { runAction } = useActionRunner();
  const [isLanguageSheetOpen, setIsLanguageSheetOpen] = useState(false);

  function selectLanguage(language: LanguageSetting): void {
    setIsLanguageSheetOpen(false);
    void runAction(() => saveSettings({ language }));
  }

  return (
    <Section title={t('settings.sections.preferences')}>
      <RowGroup>
        <SettingsRow
          icon="language"
          tone="blue"
          title={t('settings.language')}
          subtitle={t(`settings.languages.${settings.language}`)}
          hasChevron
          onPress={() => setIsLanguageSheetOpen(true)}
        />
        <SettingsRow
          icon="cash-outline"
          tone="green"
          title={t('currency.title')}
          subtitle={formatExampleAmount(settings)}
          hasChevron
          onPress={() => router.navigate('/settings/currency')}
        />
        <View>
          <SettingsRow
            icon="color-palette-outline"
            title={t('settings.themeColor')}
            subtitle={t(`settings.themeColors.${settings.themeColor}`)}
          />
          <ThemeSwatches
            value={settings.themeColor}
            onChange={(themeColor) => runAction(() => saveSettings({ themeColor }))}
          />
        </View>
      </RowGroup>
      {isLanguageSheetOpen && (
        <OptionSheet
          title={t('settings.language')}
          role="radio"
          options={LANGUAGE_SETTINGS.map((value) => ({ value, label: t(`settings.languages.${value}`) }))}
          selectedValues={[settings.language]}
          onPressOption={selectLanguage}
          onClose={() => setIsLanguageSheetOpen(false)}
        />
      )}
    </Section>
  );
}
