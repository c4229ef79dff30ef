import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type PropsWithChildren, useState } from 'react';

import type { Database } from '@/db/connection';

import { createRequiredContext } from './required-context';

const [DatabaseContext, useDatabase] = createRequiredContext<Database>('database');

export { useDatabase };

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Only this app writes the database, so a result is fresh until a write invalidates it. It is
      // dropped with its screen, so that no screen opens on old figures.
      queries: { networkMode: 'always', staleTime: Infinity, gcTime: 0, retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

export function DatabaseProvider({ database, children }: PropsWithChildren<{ database: Database }>) {
  const [queryClient] = useState(createQueryClient);
  return (
    <DatabaseContext value={database}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </DatabaseContext>
  );
}
