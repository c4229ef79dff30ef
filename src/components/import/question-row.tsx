import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import type { Tone } from '@/constants/theme';
import type { UnmatchedItem } from '@/lib/import/plan';
import { joinParts } from '@/lib/text';

import { usePreview } from './preview-context';

interface QuestionRowProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  subtitle: string;
  actionLabel: string;
  onPress(): void;
}

export function QuestionRow({ icon, tone = 'amber', actionLabel, ...row }: QuestionRowProps) {
  return (
    <ListRow
      {...row}
      leading={<IconTile icon={icon} tone={tone} />}
      value={actionLabel}
      valueColor="accent"
    />
  );
}

/** A name from the file that is unmatched, skipped or matched by the seller. */
export function ItemRow({ item }: { item: UnmatchedItem }) {
  const { t } = useTranslation();
  const { catalog, openSheet } = usePreview();
  const { recordType, recordId, isSkipped, isAmbiguous } = item;
  const records = recordType === 'shop' ? catalog.shops : catalog.products;
  const matchedName = recordId === null ? undefined : records.find((record) => record.id === recordId)?.name;

  function describeStatus(): { icon: IconName; tone: Tone; text: string } {
    if (matchedName !== undefined)
      return { icon: 'link', tone: 'green', text: t('import.items.matched', { name: matchedName }) };
    if (isSkipped) return { icon: 'close', tone: 'neutral', text: t('import.skipped') };
    return {
      icon: 'help',
      tone: 'amber',
      text: t(`import.items.${recordType}.${isAmbiguous ? 'ambiguous' : 'unknown'}`),
    };
  }

  const { text, ...appearance } = describeStatus();
  return (
    <QuestionRow
      {...appearance}
      title={t('import.quoted', { text: item.label })}
      subtitle={joinParts([t('import.rowCount', { count: item.rowNumbers.length }), text])}
      actionLabel={t(matchedName === undefined ? 'import.actions.match' : 'import.actions.change')}
      onPress={() => openSheet({ name: 'match', item })}
    />
  );
}
