import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsRow } from '@/components/settings/settings-row';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { RowGroup } from '@/components/ui/row-group';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { TextField } from '@/components/ui/text-field';
import { useFormActions } from '@/hooks/use-form-actions';
import { useNotifySaved } from '@/hooks/use-notify-saved';
import { useEraseMutation } from '@/hooks/use-settings-mutations';
import { toSearchKey } from '@/lib/text';

export default function EraseScreen() {
  const { t } = useTranslation();
  const notifySaved = useNotifySaved();
  const { mutateAsync: eraseAllData, isError } = useEraseMutation();
  const { submitForm, leaveForm, isSaving } = useFormActions();
  const [typedText, setTypedText] = useState('');
  const word = t('settings.erase.word');

  async function eraseAndLeave(): Promise<void> {
    await eraseAllData();
    notifySaved(t('settings.erase.done'));
    leaveForm(() => router.dismissTo('/'));
  }

  const footer = (
    <>
      {isError && <Notice kind="error" message={t('settings.erase.failed')} />}
      <Button
        label={t('settings.erase.confirm')}
        variant="danger"
        isDisabled={toSearchKey(typedText) !== toSearchKey(word)}
        isLoading={isSaving}
        onPress={() => submitForm(eraseAndLeave)}
      />
    </>
  );

  return (
    <Screen title={t('settings.erase.title')} leading="close" footer={footer}>
      <ScrollContent>
        <Notice kind="warning" message={t('settings.erase.warning')} />
        <RowGroup>
          <SettingsRow
            icon="trash-outline"
            tone="red"
            title={t('settings.erase.erased')}
            subtitle={t('settings.erase.erasedDetail')}
          />
          <SettingsRow
            icon="checkmark"
            tone="green"
            title={t('settings.erase.kept')}
            subtitle={t('settings.erase.keptDetail')}
          />
        </RowGroup>
        <Card>
          <TextField
            isLast
            label={t('settings.erase.prompt', { word })}
            value={typedText}
            onChangeText={setTypedText}
            autoCapitalize="characters"
          />
        </Card>
        <Button
          label={t('settings.erase.backUpFirst')}
          icon="archive-outline"
          variant="secondary"
          onPress={() => router.navigate('/data')}
        />
      </ScrollContent>
    </Screen>
  );
}
