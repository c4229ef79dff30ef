import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';

const APPEARANCE = {
  import: { icon: 'download-outline', tone: 'violet' },
  export: { icon: 'share-outline', tone: 'blue' },
} as const;

/** The row that leads to the Import or the Export screen. */
export function SpreadsheetRow({ screen }: { screen: keyof typeof APPEARANCE }) {
  const { t } = useTranslation();
  return (
    <ListRow
      title={t(`${screen}.title`)}
      subtitle={t(`${screen}.subtitle`)}
      leading={<IconTile {...APPEARANCE[screen]} />}
      hasChevron
      onPress={() => router.navigate(`/${screen}`)}
    />
  );
}
