import { usePreventRemove } from 'expo-router/react-navigation';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import type { ImportFlow } from '@/hooks/use-import-flow';
import type { EncodingChoice } from '@/lib/import/files/decode-text';

import { FlowFooter } from './flow-footer';

interface EncodingStepProps {
  flow: ImportFlow;
  fileName: string;
  choices: readonly EncodingChoice[];
}

export function EncodingStep({ flow, fileName, choices }: EncodingStepProps) {
  const { t } = useTranslation();
  usePreventRemove(true, flow.restartFlow);
  return (
    <Screen
      title={t('import.title')}
      subtitle={fileName}
      leading="back"
      onLeadingPress={flow.restartFlow}
      footer={
        <FlowFooter flow={flow}>
          <Button label={t('import.encoding.none')} variant="plain" onPress={flow.restartFlow} />
        </FlowFooter>
      }
    >
      <ScrollContent>
        <EmptyState
          icon="language"
          tone="amber"
          title={t('import.encoding.title')}
          message={t('import.encoding.message')}
        />
        <RowGroup>
          {choices.map(({ encoding, sample }) => (
            <ListRow
              key={encoding}
              title={t(`import.encoding.names.${encoding}`)}
              subtitle={sample}
              subtitleLineCount={4}
              hasChevron
              onPress={() => flow.chooseEncoding(encoding)}
            />
          ))}
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
