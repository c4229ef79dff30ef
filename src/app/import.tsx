import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EncodingStep } from '@/components/import/encoding-step';
import { PreviewStep } from '@/components/import/preview-step';
import { ResultStep } from '@/components/import/result-step';
import { StartStep } from '@/components/import/start-step';
import { QueryFallbackScreen } from '@/components/ui/query-fallback';
import { type ImportTarget, useImportFlow } from '@/hooks/use-import-flow';
import { useCatalogQuery } from '@/hooks/use-movements';
import { IMPORT_KINDS } from '@/lib/import/answers';

export default function ImportScreen() {
  const { t } = useTranslation();
  const parameters = useLocalSearchParams<{ kind?: string; shopId?: string }>();
  const [target, setTarget] = useState<ImportTarget>({
    kind: IMPORT_KINDS.find((kind) => kind === parameters.kind) ?? 'shops',
    shopId: parameters.shopId,
  });
  const flow = useImportFlow();
  const catalogQuery = useCatalogQuery('form');
  const catalog = catalogQuery.data;
  if (!catalog) return <QueryFallbackScreen title={t('import.title')} leading="back" query={catalogQuery} />;

  // A seller who sets up from spreadsheets has a product list after the shop list.
  function importAnotherFile(): void {
    if (target.kind === 'shops' && catalog?.products.length === 0) setTarget({ kind: 'products' });
    flow.restartFlow();
  }

  const { step } = flow;
  switch (step.name) {
    case 'start':
      return <StartStep flow={flow} catalog={catalog} target={target} onChangeTarget={setTarget} />;
    case 'encoding':
      return <EncodingStep flow={flow} fileName={step.pickedFile.fileName} choices={step.choices} />;
    case 'preview':
      return <PreviewStep flow={flow} catalog={catalog} preview={step.preview} />;
    case 'result':
      return (
        <ResultStep
          preview={step.preview}
          result={step.result}
          onUndone={flow.restartFlow}
          onImportAnother={importAnotherFile}
        />
      );
  }
}
