import { TEXT_LIMITS } from '@fsf/contract/limits';
import { useState, type ComponentProps } from 'react';

import { IconButton } from '../../ui/icon-button';
import { EyeIcon, EyeOffIcon } from '../../ui/icons';
import { TextField } from '../../ui/text-field';

type Props = ComponentProps<typeof TextField> & { isNew: boolean };

export function PasswordField({ isNew, ...fieldProps }: Props) {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      {...fieldProps}
      hint={isNew ? `At least ${TEXT_LIMITS.minPassword} characters.` : undefined}
      secureTextEntry={!isVisible}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      accessory={
        <IconButton
          icon={isVisible ? EyeOffIcon : EyeIcon}
          label={isVisible ? 'Hide password' : 'Show password'}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
    />
  );
}
