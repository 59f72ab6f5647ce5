import type { LucideIcon } from 'lucide-react-native';
import { useState, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';
import { TextInput as PaperTextInput } from 'react-native-paper';
import { makeStyles, useTheme } from '@/theme';
import { Column } from './column';
import { FieldMessage } from './field-message';
import { Icon } from './icon';
import { Row } from './row';
import { MAX_FONT_SCALE, Text } from './text';

export interface TextFieldProps extends Omit<
  TextInputProps,
  'style' | 'selectionColor' | 'cursorColor'
> {
  label: string;
  /** Keeps the label for screen readers only, as in a search box or a chat. */
  hideLabel?: boolean;
  error?: string;
  /** Each new try at submitting brings the error into view again, even if it has not changed. */
  submitCount?: number;
  hint?: string;
  icon?: LucideIcon;
  /** This fixed text, such as +91 or ₹, is shown before the input. */
  prefix?: string;
  /** Uses large bold digits, for the main amount on a screen. */
  large?: boolean;
  /** This control is shown at the end of the box. */
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
  ref?: ComponentProps<typeof PaperTextInput>['ref'];
}

export function TextField({
  label,
  hideLabel,
  error,
  submitCount,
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
      <PaperTextInput
        mode="outlined"
        dense
        error={Boolean(error)}
        accessibilityLabel={label}
        accessibilityHint={error ?? hint}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        selectionHandleColor={colors.primary}
        // iOS keeps the cursor of a multiline field above the keyboard only if the field cannot scroll.
        scrollEnabled={!input.multiline}
        outlineStyle={styles.outline}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...input}
        // Paper's `left` and `right` take only its own icons and affixes, so we lay out the inside.
        render={(nativeProps) => (
          <View style={[styles.box, trailing ? styles.withTrailing : null]}>
            {icon && <Icon icon={icon} color={isFocused ? 'primary' : 'textMuted'} />}
            {prefix ? (
              <View style={styles.prefix}>
                <Text variant="section">{prefix}</Text>
              </View>
            ) : null}
            <TextInput
              {...nativeProps}
              placeholderTextColor={colors.textMuted}
              style={[styles.input, large && styles.large, input.multiline && styles.multiline]}
            />
            {trailing}
          </View>
        )}
      />
      {error || hint || hasCounter ? (
        <Row align="flex-start">
          <Column grow>
            <FieldMessage key={submitCount} error={error} hint={hint} />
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
  },
  outline: { borderRadius: radii.md, backgroundColor: colors.surface },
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
