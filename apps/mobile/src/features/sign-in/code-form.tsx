import {
  CODE_LENGTH,
  passwordResetConfirmRequestSchema,
  type ChallengeResponse,
} from '@fsf/contract/auth';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import type { AuthenticationRequest } from '../../data/authentication';
import { Button } from '../../ui/button';
import { FormField } from '../../ui/form-field';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { AuthenticationError } from './authentication-error';
import { PasswordField } from './password-field';

const codeFormSchema = passwordResetConfirmRequestSchema
  .omit({ challengeId: true })
  .partial({ password: true });

const CODE_STYLE = { fontSize: 24, letterSpacing: 8, textAlign: 'center' } as const;

type Props = {
  challenge: ChallengeResponse;
  /** The request that mailed the code. */
  request: AuthenticationRequest;
  isBusy: boolean;
  error: Error | null;
  onSubmit: (request: AuthenticationRequest) => void;
};

export function CodeForm({ challenge, request, isBusy, error, onSubmit }: Props) {
  const isPasswordReset = request.action === 'password-reset';
  const { control, handleSubmit, resetField, setFocus } = useForm({
    resolver: zodResolver(codeFormSchema),
    defaultValues: {
      code: '',
      password: isPasswordReset ? '' : undefined,
    },
  });
  const { challengeId } = challenge;
  const submitForm = () =>
    void handleSubmit(({ code, password }) =>
      onSubmit(
        password === undefined
          ? { action: 'confirm', body: { challengeId, code } }
          : { action: 'password-reset/confirm', body: { challengeId, code, password } },
      ),
    )();

  function requestNewCode() {
    resetField('code');
    onSubmit(request);
  }

  return (
    <>
      <Stack gap="xs">
        <Text variant="title">Check your inbox</Text>
        <Text color="secondary">
          {`Look for our message to ${challenge.email}, and enter its ${CODE_LENGTH}-digit code. It may be in your spam folder.`}
        </Text>
      </Stack>
      <FormField control={control} name="code">
        {(field) => (
          <TextField
            {...field}
            label="Code"
            autoFocus
            inputMode="numeric"
            autoComplete="one-time-code"
            onSubmitEditing={isPasswordReset ? () => setFocus('password') : submitForm}
            style={CODE_STYLE}
          />
        )}
      </FormField>
      {isPasswordReset && (
        <FormField control={control} name="password">
          {(field) => (
            <PasswordField {...field} label="New password" isNew onSubmitEditing={submitForm} />
          )}
        </FormField>
      )}
      {error && <AuthenticationError error={error} />}
      <Stack gap="xs">
        <Button
          label={isPasswordReset ? 'Set password' : 'Confirm'}
          isBusy={isBusy}
          onPress={submitForm}
        />
        <Button
          label="Send a new code"
          variant="text"
          isDisabled={isBusy}
          onPress={requestNewCode}
        />
      </Stack>
    </>
  );
}
