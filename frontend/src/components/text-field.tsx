import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';
import { makeStyles, useTheme } from '@/theme';
import { Column } from './column';
import { FieldMessage } from './field-message';
import { Icon } from './icon';
import { Row } from './row';
import { MAX_FONT_SCALE, Text } from './text';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Keeps the label for screen readers only, as in a search box or a chat. */
  hideLabel?: boolean;
  error?: string;
  hint?: string;
  icon?: LucideIcon;
  /** Fixed text before the input, such as +91 or ₹. */
  prefix?: string;
  /** Big bold digits, for an amount that the screen is about. */
  large?: boolean;
  /** A control at the end of the box. */
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel,
  error,
  hint,
  icon,
  prefix,
  large,
  trailing,
  style,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const hasCounter = input.multiline === true && input.maxLength !== undefined;
  return (
    <View style={[styles.field, style]}>
      {!hideLabel && (
        <Text variant="label" color="textSecondary">
          {label}
        </Text>
      )}
      <View
        style={[
          styles.box,
          isFocused && styles.focused,
          error ? styles.invalid : null,
          trailing ? styles.withTrailing : null,
        ]}
      >
        {icon && <Icon icon={icon} color={isFocused ? 'primary' : 'textMuted'} />}
        {prefix ? (
          <View style={styles.prefix}>
            <Text variant="section">{prefix}</Text>
          </View>
        ) : null}
        <TextInput
          accessibilityLabel={label}
          accessibilityHint={error ?? hint}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.primary}
          selectionHandleColor={colors.primary}
          // iOS keeps the cursor of a multiline field above the keyboard only if the field cannot scroll.
          scrollEnabled={!input.multiline}
          style={[styles.input, large && styles.large, input.multiline && styles.multiline]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...input}
        />
        {trailing}
      </View>
      {error || hint || hasCounter ? (
        <Row align="flex-start">
          <Column grow>
            <FieldMessage error={error} hint={hint} />
          </Column>
          {hasCounter && (
            <Text variant="caption">{`${input.value?.length ?? 0}/${input.maxLength}`}</Text>
          )}
        </Row>
      ) : null}
    </View>
  );
}

const useStyles = makeStyles(({ colors, fontFamilies, radii, sizes, spacing, typography }) => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  withTrailing: { paddingRight: spacing.xs },
  prefix: { paddingRight: spacing.md, borderRightWidth: 1, borderRightColor: colors.divider },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.input - 2,
    padding: 0,
    fontFamily: fontFamilies.regular,
    fontSize: typography.bodyLarge.fontSize,
    color: colors.heading,
    // The box around the input shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  large: { minHeight: 62, fontFamily: fontFamilies.bold, fontSize: typography.hero.fontSize },
  multiline: {
    minHeight: 88,

    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    textAlignVertical: 'top',
  },
}));
