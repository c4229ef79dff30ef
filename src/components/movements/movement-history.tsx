import type { ReactElement, ReactNode } from 'react';

import { GroupedList } from '@/components/ui/grouped-list';
import { QueryFallback } from '@/components/ui/query-fallback';
import { useFormatter } from '@/context/settings-context';
import type { MovementEntry, MovementFilter } from '@/db/repos/movement-history';
import { useActionRunner } from '@/hooks/use-action-runner';
import { useMovementDeletion } from '@/hooks/use-movement-deletion';
import { useMovementHistoryQuery } from '@/hooks/use-movements';

import { SwipeableMovementRow } from './movement-row';

interface MovementHistoryProps {
  filter: MovementFilter;
  header?: ReactNode;
  empty: ReactElement;
}

/** Movements by day, newest first, loaded a page at a time. */
export function MovementHistory({ filter, header, empty }: MovementHistoryProps) {
  const { formatRelativeDay } = useFormatter();
  const query = useMovementHistoryQuery(filter);
  const { confirmDeletion, deleteMovement } = useMovementDeletion();
  const { runAction } = useActionRunner();

  function deleteRecord(movement: MovementEntry): Promise<void> {
    return runAction(async () => {
      if (await confirmDeletion(movement)) await deleteMovement(movement);
    });
  }

  return (
    <GroupedList
      items={query.isSuccess ? query.data : []}
      resetKey={JSON.stringify(filter)}
      getKey={(movement) => movement.id}
      getGroupTitle={(movement) => formatRelativeDay(movement.date, 'weekday')}
      renderRow={(movement) => <SwipeableMovementRow movement={movement} onDelete={deleteRecord} />}
      header={header}
      empty={query.isSuccess ? empty : <QueryFallback query={query} />}
      onEndReached={() => query.hasNextPage && !query.isFetching && query.fetchNextPage()}
    />
  );
}
