import { router, type ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';

import { useServices } from '../../services';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { TriangleAlertIcon } from '../../ui/icons';
import { Screen } from '../../ui/screen';
import { Stack } from '../../ui/stack';

export function ErrorScreen({ error, retry }: ErrorBoundaryProps) {
  const { monitoring } = useServices();
  useEffect(() => monitoring.captureError(error, { task: 'render' }), [error, monitoring]);

  return (
    <Screen>
      <Stack flex justify="center">
        <EmptyState
          icon={TriangleAlertIcon}
          title="This screen didn’t open"
          text="Everything that you saved is still here."
          action="Try again"
          onPress={() => void retry()}
        />
        {router.canGoBack() && <Button label="Go back" variant="text" onPress={router.back} />}
      </Stack>
    </Screen>
  );
}
