import {
  passwordResetRequestSchema,
  signInRequestSchema,
  signUpRequestSchema,
} from '@fsf/contract/auth';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import * as z from 'zod';

import type { AuthenticationRequest } from '../../data/authentication';
import { Button } from '../../ui/button';
import { FormField } from '../../ui/form-field';
import { Row } from '../../ui/row';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { usePageTitle } from '../../ui/use-page-title';
import { AuthenticationError } from './authentication-error';
import { PasswordField } from './password-field';

export type CredentialsMode = 'sign-up' | 'sign-in' | 'password-reset';

const MODES = {
  'sign-up': {
    schema: signUpRequestSchema,
    title: 'Create your account',
    introduction: 'It keeps your chart and readings, on every device that you use.',
    submitLabel: 'Create account',
    links: [{ mode: 'sign-in', label: 'I already have an account' }],
  },
  'sign-in': {
    schema: signInRequestSchema,
    title: 'Welcome back',
    introduction: 'Your chart and readings are where you left them.',
    submitLabel: 'Sign in',
    links: [
      { mode: 'password-reset', label: 'Forgot password?' },
      { mode: 'sign-up', label: 'New here?' },
    ],
  },
  'password-reset': {
    // The password field is hidden in this mode, so whatever it still holds is dropped.
    schema: passwordResetRequestSchema.extend({ password: z.string().overwrite(() => '') }),
    title: 'Reset your password',
    introduction: 'We’ll e-mail you a code for choosing a new one.',
    submitLabel: 'Send code',
    links: [{ mode: 'sign-in', label: 'I remember my password' }],
  },
} as const;

type Props = {
  mode: CredentialsMode;
  isBusy: boolean;
  error: Error | null;
  onModeChange: (mode: CredentialsMode) => void;
  onSubmit: (request: AuthenticationRequest) => void;
};

export function CredentialsForm({ mode, isBusy, error, onModeChange, onSubmit }: Props) {
  const { schema, title, introduction, submitLabel, links } = MODES[mode];
  usePageTitle(title);
  const { control, handleSubmit, setFocus, clearErrors } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { email: '', password: '' },
  });
  const submitForm = () => void handleSubmit((body) => onSubmit({ action: mode, body }))();
  const hasPassword = mode !== 'password-reset';

  function changeMode(nextMode: CredentialsMode) {
    clearErrors();
    onModeChange(nextMode);
  }

  return (
    <>
      <Stack gap="xs">
        <Text variant="title">{title}</Text>
        <Text color="secondary">{introduction}</Text>
      </Stack>
      <FormField control={control} name="email">
        {(field) => (
          <TextField
            {...field}
            label="E-mail"
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint={hasPassword ? 'next' : 'send'}
            onSubmitEditing={hasPassword ? () => setFocus('password') : submitForm}
          />
        )}
      </FormField>
      {hasPassword && (
        <FormField control={control} name="password">
          {(field) => (
            <PasswordField
              {...field}
              label="Password"
              isNew={mode === 'sign-up'}
              onSubmitEditing={submitForm}
            />
          )}
        </FormField>
      )}
      {error && <AuthenticationError error={error} />}
      <Stack gap="xs">
        <Button label={submitLabel} isBusy={isBusy} onPress={submitForm} />
        <Row wrap justify="center">
          {links.map((link) => (
            <Button
              key={link.mode}
              label={link.label}
              variant="text"
              onPress={() => changeMode(link.mode)}
            />
          ))}
        </Row>
      </Stack>
    </>
  );
}
