import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { Button } from '@/components/Button';
import { FormTextField, type FormTextFieldProps } from '@/components/TextField';

type CredentialFieldProps<Values extends FieldValues, Output> = Omit<
  FormTextFieldProps<Values, Output>,
  'label'
>;

export function EmailField<Values extends FieldValues, Output>(
  props: CredentialFieldProps<Values, Output>,
) {
  return (
    <FormTextField
      label="Email"
      placeholder="name@example.com"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues, Output>(
  props: CredentialFieldProps<Values, Output>,
) {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      label="Password"
      secureTextEntry={!isVisible}
      autoComplete="current-password"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="go"
      trailing={
        <Button
          label={isVisible ? 'Hide' : 'Show'}
          variant="plain"
          size="small"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
