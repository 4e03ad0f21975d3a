import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { limits } from '@/api/generated/limits';
import { InputAction } from '@/components/forms/input-action';
import { TextField, type TextFieldProps } from '@/components/forms/text-field';

const VERBATIM_INPUT_PROPS = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false } as const;

export function EmailField<Values extends FieldValues, Output>(props: Omit<TextFieldProps<Values, Output>, 'label'>) {
  const { t } = useTranslation();
  return (
    <TextField
      {...VERBATIM_INPUT_PROPS}
      {...props}
      label={t('auth.email')}
      inputMode="email"
      autoComplete="email"
      // iOS pairs a saved password with the `username` input, not with an `emailAddress` one.
      textContentType="username"
    />
  );
}

export function PasswordField<Values extends FieldValues, Output>(props: TextFieldProps<Values, Output>) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      {...VERBATIM_INPUT_PROPS}
      autoComplete="current-password"
      {...props}
      secureTextEntry={!isVisible}
      trailing={
        <InputAction
          icon={isVisible ? EyeOff : Eye}
          label={isVisible ? t('auth.hidePassword') : t('auth.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
    />
  );
}

export function NewPasswordField<Values extends FieldValues, Output>(props: TextFieldProps<Values, Output>) {
  const { t } = useTranslation();
  const { minLength } = limits.SignUpRequest.password;
  return <PasswordField {...props} autoComplete="new-password" hint={t('auth.passwordHint', { minLength })} />;
}
