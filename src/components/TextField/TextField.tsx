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
