import type { ComponentType } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  InputComponent?: ComponentType<TextInputProps>;
}

export function SearchField({
  placeholder,
  value,
  onChangeText,
  InputComponent = TextInput,
}: SearchFieldProps) {
  const { tw, colors } = useTheme();
  return (
    <View style={tw`flex-row items-center gap-2.5 rounded-[14px] bg-muted pl-3.5 pr-0.5`}>
      <Icon name="search" size={19} tone="secondary" />
      <InputComponent
        aria-label="Search by name"
        placeholder={placeholder}
        placeholderTextColor={colors.secondary}
        value={value}
        onChangeText={onChangeText}
        autoCorrect={false}
        returnKeyType="search"
        maxFontSizeMultiplier={2}
        style={[
          tw`min-h-12 min-w-0 flex-1 font-regular text-[16px] text-ink`,
          { outlineWidth: 0, outlineStyle: 'solid' },
        ]}
      />
      {value !== '' && (
        <IconButton icon="close" label="Clear search" onPress={() => onChangeText('')} />
      )}
    </View>
  );
}
