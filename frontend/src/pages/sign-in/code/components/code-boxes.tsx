import { useRef, type ReactElement } from 'react';
import OtpTextInput from 'react-native-otp-textinput';

import { t } from '@/i18n';
import { useTheme } from '@/theme';
import { useStyles } from '../code.style';

export const CODE_LENGTH = 6;

interface CodeBoxesProps {
  isWrong: boolean;
  onChange: (code: string) => void;
  /** This is called once for each edit that leaves every box filled. */
  onComplete: (code: string) => void;
}

export function CodeBoxes({ isWrong, onChange, onComplete }: CodeBoxesProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const boxes = useRef<OtpTextInput>(null);
  const allText = useRef('');

  // A paste, an autofill or fast typing puts several digits into one box.
  function spreadOverBoxes(boxText: string): void {
    const isWholeCode = boxText.length >= CODE_LENGTH;
    const code = isWholeCode ? boxText.slice(-CODE_LENGTH) : allText.current.slice(0, CODE_LENGTH);
    if (boxText.length > 1) boxes.current?.setValue(code);
    if (code.length === CODE_LENGTH) onComplete(code);
  }

  // The library throws on Backspace in a box that follows one that was never filled.
  function preventGaps(): void {
    const [firstEmpty, ...later] = boxes.current?.inputs.slice(allText.current.length) ?? [];
    if (later.some((box) => box.isFocused())) firstEmpty?.focus();
  }

  return (
    <OtpTextInput
      ref={boxes}
      inputCount={CODE_LENGTH}
      // Each box has room for a whole code that is pasted after a digit.
      maxLength={CODE_LENGTH + 1}
      autoFocus
      autoComplete="one-time-code"
      keyboardType="number-pad"
      accessibilityLabel={t('signIn.code.label')}
      maxFontSizeMultiplier={1.4}
      tintColor={isWrong ? colors.danger : colors.primary}
      offTintColor={isWrong ? colors.danger : colors.outline}
      containerStyle={styles.codeBoxes}
      textInputStyle={styles.codeBox}
      onFocus={preventGaps}
      handleTextChange={(text) => {
        allText.current = text;
        onChange(text);
      }}
      handleCellTextChange={spreadOverBoxes}
    />
  );
}
