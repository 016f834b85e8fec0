import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../ui/button';
import { Field, type FieldProps } from '../../ui/form/field';
import { Input } from '../../ui/form/input';
import { Column } from '../../ui/layout';
import { MIN_TARGET_SIZE, spacing } from '../../ui/tokens';

interface PasswordFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  autoComplete: 'current-password' | 'new-password' | 'off';
  onSubmit(): void;
}

export function PasswordField<Values extends FieldValues>(props: PasswordFieldProps<Values>): ReactNode {
  const { control, name, autoComplete, onSubmit, ...fieldText } = props;
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  const [isVisible, setIsVisible] = useState(false);

  return (
    <Field {...fieldText} error={fieldState.error?.message}>
      <Column justify="center">
        <Input
          ref={ref}
          label={fieldText.label}
          value={value}
          onChangeText={onChange}
          onBlur={onBlur}
          isInvalid={fieldState.invalid}
          secureTextEntry={!isVisible}
          autoCapitalize="none"
          autoCorrect={false}
          autoComplete={autoComplete}
          returnKeyType="go"
          onSubmitEditing={() => onSubmit()}
          style={{ marginRight: MIN_TARGET_SIZE }}
        />
        <View style={{ position: 'absolute', right: spacing.xs }}>
          <IconButton
            icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
            label={t(isVisible ? 'accounts.hidePassword' : 'accounts.showPassword')}
            onPress={() => setIsVisible(!isVisible)}
          />
        </View>
      </Column>
    </Field>
  );
}
