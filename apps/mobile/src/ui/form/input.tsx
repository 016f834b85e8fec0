import { useState, type ComponentProps, type ReactNode } from 'react';
import { TextInput } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { Icon, type IconName } from '../icon';
import { Row } from '../layout';
import { Text } from '../text';
import { createStylesHook, useColors } from '../theme';
import { CONTROL_HEIGHT, radii, spacing, textVariants } from '../tokens';
import { Touchable } from '../touchable';

export interface InputProps extends ComponentProps<typeof TextInput> {
  label: string;
  isInvalid?: boolean;
  leading?: ReactNode;
  /** A unit or currency to show after the text. */
  unit?: string;
}

export function Input({ label, isInvalid, leading, unit, onFocus, onBlur, style, ...props }: InputProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const shouldFocusNext = !props.multiline && !props.returnKeyType;
  return (
    <Row gap="sm" style={[styles.frame, isFocused && styles.focused, isInvalid && styles.invalid]}>
      {leading}
      <TextInput
        {...(shouldFocusNext && {
          returnKeyType: 'next',
          submitBehavior: 'submit',
          onSubmitEditing: () => KeyboardController.setFocusTo('next'),
        })}
        {...props}
        aria-label={label}
        placeholderTextColor={colors.neutral}
        style={[styles.text, props.multiline && styles.multiline, style]}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
      />
      {Boolean(unit) && <Text color="neutral">{unit}</Text>}
    </Row>
  );
}

interface PickerButtonProps {
  label: string;
  valueText: string | undefined;
  placeholder: string;
  icon: IconName;
  isInvalid: boolean;
  onPress(): void;
}

/** Looks like an `Input`, and opens a picker. */
export function PickerButton({
  label,
  valueText,
  placeholder,
  icon,
  isInvalid,
  onPress,
}: PickerButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable label={label} aria-valuetext={valueText} onPress={onPress}>
      <Row justify="space-between" style={[styles.frame, isInvalid && styles.invalid]}>
        <Text color={valueText ? 'text' : 'neutral'}>{valueText ?? placeholder}</Text>
        <Icon name={icon} size={20} />
      </Row>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  text: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingVertical: spacing.md,
    fontSize: textVariants.body.fontSize,
    color: colors.text,
    // The frame shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 2 * CONTROL_HEIGHT, maxHeight: 5 * CONTROL_HEIGHT, textAlignVertical: 'top' },
}));
