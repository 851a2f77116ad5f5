import { TEXT_LIMITS } from '@fsf/contract/limits';
import { useState } from 'react';

import { Field } from '../../ui/field';
import { IconButton } from '../../ui/icon-button';
import { EyeIcon, EyeOffIcon } from '../../ui/icons';
import { Input, type InputProps } from '../../ui/input';
import { Row } from '../../ui/row';

type Props = InputProps & { isNew: boolean; error: string | undefined };

export function PasswordField({ isNew, error, ...inputProps }: Props) {
  const [isVisible, setIsVisible] = useState(false);
  const hint = isNew ? `At least ${TEXT_LIMITS.minPassword} characters.` : undefined;

  return (
    <Field label={inputProps.label} hint={hint} error={error}>
      <Row gap="xs">
        <Input
          {...inputProps}
          secureTextEntry={!isVisible}
          autoComplete={isNew ? 'new-password' : 'current-password'}
          autoCapitalize="none"
          autoCorrect={false}
          isInvalid={Boolean(error)}
          style={{ flex: 1 }}
        />
        <IconButton
          icon={isVisible ? EyeOffIcon : EyeIcon}
          label={isVisible ? 'Hide what I type' : 'Show what I type'}
          onPress={() => setIsVisible(!isVisible)}
        />
      </Row>
    </Field>
  );
}
