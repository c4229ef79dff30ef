import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useConfirm } from '@/hooks/use-confirm';
import type { Id } from '@/lib/model';

export interface EditedRecord {
  id: Id;
  name: string;
  archived: boolean;
  hasHistory: boolean;
  /** What archiving would leave open. When given, archiving asks first. */
  archiveWarning: string | null;
}

interface RecordActionsProps {
  record: EditedRecord;
  onSetArchived(isArchived: boolean): void;
  onDelete(): void;
}

/** Archive, Unarchive and Delete, at the end of a shop's or a product's form. */
export function RecordActions({ record, onSetArchived, onDelete }: RecordActionsProps) {
  const { name, archived, hasHistory, archiveWarning } = record;
  const { t } = useTranslation();
  const confirm = useConfirm();

  async function archiveRecord() {
    const isConfirmed =
      archiveWarning === null ||
      (await confirm({
        title: t('common.record.archiveTitle', { name }),
        message: archiveWarning,
        confirmLabel: t('common.record.archive'),
      }));
    if (isConfirmed) onSetArchived(true);
  }

  async function deleteRecord() {
    const isConfirmed = await confirm({
      title: t('common.record.deleteTitle', { name }),
      message: t('common.record.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) onDelete();
  }

  return (
    <Column gap="sm">
      {archived ? (
        <Button
          label={t('common.record.unarchive')}
          icon="archive-outline"
          variant="secondary"
          onPress={() => onSetArchived(false)}
        />
      ) : (
        <Button
          label={t('common.record.archive')}
          icon="archive-outline"
          variant="secondary"
          onPress={archiveRecord}
        />
      )}
      {hasHistory ? (
        <Text variant="caption" color="secondaryText" align="center">
          {t('common.record.archiveOnly')}
        </Text>
      ) : (
        <Button
          label={t('common.delete')}
          icon="trash-outline"
          variant="dangerSecondary"
          onPress={deleteRecord}
        />
      )}
    </Column>
  );
}
