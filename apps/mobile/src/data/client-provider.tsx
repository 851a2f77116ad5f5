import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { ClientContext, type Client } from './client-context';

export function ClientProvider({ client, children }: { client: Client; children: ReactNode }) {
  return (
    <ClientContext value={client}>
      <QueryClientProvider client={client.queryClient}>{children}</QueryClientProvider>
    </ClientContext>
  );
}
