import { faEye } from '@fortawesome/free-regular-svg-icons/faEye';
import { faEyeSlash } from '@fortawesome/free-regular-svg-icons/faEyeSlash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import { FieldBox } from '../FieldFrame/FieldBox';
import { FieldFrame, type FieldProps } from '../FieldFrame/FieldFrame';
import { IconButton } from '../IconButton/IconButton';
import { BareInput, type BareInputProps } from './BareInput';
import { useStyles } from './styles';

/**
 * Up to this length a multiline input grows instead of scrolling. iOS then
 * keeps its caret above the keyboard, and a drag on it scrolls the form.
 */
const MAX_GROWING_LENGTH = 600;

const verbatimProps: TextInputProps = {
  autoCapitalize: 'none',
  autoCorrect: false,
  smartInsertDelete: false,
  spellCheck: false,
};

interface TextFieldProps extends FieldProps, Omit<BareInputProps, 'style'> {
  /** Monospaced, without capitalization or correction. */
  isMono?: boolean;
  /** Masks the text, and adds a button that reveals it. */
  isSecure?: boolean;
  /** Gives a multiline field room for several lines while it is empty. */
  isTall?: boolean;
  trailing?: ReactNode;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  style,
  accessibilityLabel = label,
  isMono = false,
  isSecure = false,
  isTall = false,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const isScrollable = (inputProps.value?.length ?? 0) > MAX_GROWING_LENGTH;

  return (
    <FieldFrame
      label={label}
      isLabelHidden={isLabelHidden}
      hint={hint}
      error={error}
      style={style}>
      <FieldBox isActive={isFocused} isInvalid={Boolean(error)}>
        <BareInput
          accessibilityLabel={accessibilityLabel}
          accessibilityHint={error}
          secureTextEntry={isSecure && !isRevealed}
          {...(inputProps.multiline && { scrollEnabled: isScrollable })}
          {...((isMono || isSecure) && verbatimProps)}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            inputProps.multiline && styles.multiline,
            inputProps.multiline && isScrollable && styles.scrollable,
            isMono && styles.mono,
            isTall && styles.tall,
          ]}
        />
        {isSecure && (
          <IconButton
            icon={isRevealed ? faEyeSlash : faEye}
            label={t(
              isRevealed ? 'common.hidePassword' : 'common.showPassword',
            )}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
        {trailing}
      </FieldBox>
    </FieldFrame>
  );
}
