import type { AuthenticationRequest } from '../../data/authentication';
import { useServices } from '../../services';
import { Divider } from '../../ui/divider';
import { Row } from '../../ui/row';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { showToast } from '../../ui/toast';

type Props = { isBusy: boolean; onSubmit: (request: AuthenticationRequest) => void };

export function IdentityButtons({ isBusy, onSubmit }: Props) {
  const { identityProviders, monitoring } = useServices();
  if (identityProviders.length === 0) return null;

  function reportError(error: unknown) {
    monitoring.captureError(error, { task: 'sign-in' });
    showToast('That sign-in didn’t finish. Try again, or use your e-mail.', 'error');
  }

  return (
    <Stack gap="md">
      <Row gap="md">
        <Stack flex>
          <Divider />
        </Stack>
        <Text variant="note">or</Text>
        <Stack flex>
          <Divider />
        </Stack>
      </Row>
      {identityProviders.map(({ id, Button }) => (
        <Button
          key={id}
          disabled={isBusy}
          onCredential={(credential) =>
            onSubmit({ action: 'id-token', body: { provider: id, ...credential } })
          }
          onError={reportError}
        />
      ))}
    </Stack>
  );
}
