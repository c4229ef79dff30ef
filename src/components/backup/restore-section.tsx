import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import type { RestoreFlow } from '@/hooks/use-restore-flow';
import type { InputFile } from '@/services/files';

import { RestoreAction } from './restore-action';

interface RestoreSectionProps {
  flow: RestoreFlow;
  preRestoreBackup: InputFile | null;
}

export function RestoreSection({ flow, preRestoreBackup }: RestoreSectionProps) {
  const { t } = useTranslation();
  return (
    <Section title={t('backup.restore.title')}>
      <Card>
        <Text color="secondaryText">{t('backup.restore.description')}</Text>
        <RestoreAction
          flow={flow}
          label={t('backup.restore.choose')}
          icon="folder-open-outline"
          variant="secondary"
          onPress={flow.chooseFile}
        />
      </Card>
      {preRestoreBackup && (
        <RowGroup>
          <ListRow
            title={t('backup.preRestore.action')}
            subtitle={t('backup.preRestore.description')}
            leading={<IconTile icon="arrow-undo" tone="amber" />}
            hasChevron
            onPress={() => flow.choosePreRestoreBackup(preRestoreBackup)}
          />
        </RowGroup>
      )}
    </Section>
  );
}
