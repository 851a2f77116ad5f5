import { router, usePathname, type ErrorBoundaryProps } from 'expo-router';
import { use, useEffect } from 'react';

import { ClientContext } from '../../data/client-context';
import { useServices } from '../../services';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { TriangleAlertIcon } from '../../ui/icons';
import { Screen } from '../../ui/screen';
import { Stack } from '../../ui/stack';

function ExitButton() {
  const isOnToday = usePathname() === '/';
  if (router.canGoBack()) return <Button label="Go back" variant="text" onPress={router.back} />;
  if (isOnToday) return null;
  return <Button label="Go to Today" variant="text" onPress={() => router.replace('/')} />;
}

export function ErrorScreen({ error, retry }: ErrorBoundaryProps) {
  const { monitoring } = useServices();
  // The root layout's boundary is outside the provider.
  const client = use(ClientContext);
  useEffect(() => monitoring.captureError(error, { task: 'render' }), [error, monitoring]);

  function retryScreen() {
    // A suspense query would throw its cached error again.
    void client?.queryClient.resetQueries({ predicate: ({ state }) => state.status === 'error' });
    void retry();
  }

  return (
    <Screen>
      <Stack flex justify="center">
        <EmptyState
          icon={TriangleAlertIcon}
          title="This screen didn’t open"
          text="Everything that you saved is still here."
          action="Try again"
          onPress={retryScreen}
        />
        {client && <ExitButton />}
      </Stack>
    </Screen>
  );
}
