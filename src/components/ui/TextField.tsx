import { useState, type ComponentType, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTheme } from '@/hooks/useTheme';

import { Typography } from './Typography';

interface TextFieldProps extends TextInputProps {
  label: string;
  hint?: string;
  errorMessage?: string;
  inputRef?: Ref<TextInput>;
  /** A field inside the sheet passes the sheet's input, which keeps it above the keyboard. */
  InputComponent?: ComponentType<TextInputProps>;
}

export function TextField({
  label,
  hint,
  errorMessage,
  inputRef,
  InputComponent = TextInput,
  ...inputProps
}: TextFieldProps) {
  const { tw, colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(errorMessage ?? null);
  const borderClass = isFocused ? 'border-primary' : 'border-control';
  return (
    <View style={tw`gap-2`}>
      <View style={tw`flex-row justify-between gap-3`}>
        <Typography variant="overline" tone="secondary" style={tw`shrink`}>
          {label}
        </Typography>
        {hint !== undefined && (
          <Typography variant="caption" tone="secondary" isTabular>
            {hint}
          </Typography>
        )}
      </View>
      <InputComponent
        {...inputProps}
        {...{ ref: inputRef }}
        aria-label={label}
        maxFontSizeMultiplier={2}
        // iOS keeps a multiline field above the keyboard only when the page scrolls in its place.
        scrollEnabled={inputProps.multiline ? false : undefined}
        placeholderTextColor={colors.secondary}
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          tw.style(
            'rounded-[14px] border bg-card px-4 py-3 font-regular text-[16px] text-ink',
            inputProps.multiline ? 'min-h-28' : 'min-h-13',
            errorMessage ? 'border-error' : borderClass,
          ),
          { outlineColor: errorMessage ? colors.error : colors.primary },
        ]}
      />
      {errorMessage !== undefined && (
        <Typography variant="small" tone="error">
          {errorMessage}
        </Typography>
      )}
    </View>
  );
}
