import type { IdentityButtonProps, IdentityProvider } from '@fsf/mobile/services';
import { Button } from '@fsf/mobile/ui/button';
import { Sheet } from '@fsf/mobile/ui/sheet';
import { TextField } from '@fsf/mobile/ui/text-field';
import { ofetch } from 'ofetch';
import { useState } from 'react';

/** Stands in for Google's account chooser. The local issuer signs a token for any address. */
export function createLocalGoogleProvider(apiUrl: string): IdentityProvider {
  function LocalGoogleButton({ disabled, onCredential, onError }: IdentityButtonProps) {
    const [isOpen, setIsOpen] = useState(false);
    const [email, setEmail] = useState('');

    function requestIdToken() {
      setIsOpen(false);
      ofetch<{ idToken: string }>(`${apiUrl}/dev/id-tokens`, {
        method: 'POST',
        body: { email },
      }).then(onCredential, onError);
    }

    return (
      <>
        <Button
          label="Continue with Google"
          variant="outline"
          isDisabled={disabled}
          onPress={() => setIsOpen(true)}
        />
        <Sheet
          isOpen={isOpen}
          title="Local sign-in issuer"
          onClose={() => setIsOpen(false)}
          footer={<Button label="Use this account" onPress={requestIdToken} />}
        >
          <TextField
            label="Google address"
            hint="An address at gmail.com signs in at once. Any other needs a mailed code."
            inputMode="email"
            autoCapitalize="none"
            value={email}
            onChange={setEmail}
          />
        </Sheet>
      </>
    );
  }

  return { id: 'google', Button: LocalGoogleButton };
}
