import { createContext, useContext } from 'react';
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';

import type { ColorToken } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

const VARIANT_CLASSES = {
  figure: 'font-heading text-[48px] leading-[58px]',
  display: 'font-heading text-[32px] leading-[38px]',
  tabTitle: 'font-heading text-[26px] leading-[33px]',
  title: 'font-heading text-[20px] leading-[26px]',
  cardTitle: 'font-heading text-[17px] leading-[23px]',
  body: 'font-regular text-[16px] leading-[23px]',
  bodyStrong: 'font-strong text-[16px] leading-[22px]',
  small: 'font-regular text-[14px] leading-[20px]',
  smallStrong: 'font-strong text-[14px] leading-[20px]',
  caption: 'font-caption text-[12px] leading-[16px]',
  captionStrong: 'font-strong text-[12px] leading-[16px]',
  overline: 'font-strong text-[12px] leading-[16px] uppercase tracking-[0.6px]',
};

/** The scale limit of large headings, figures and text inside fixed shapes. */
export const LIMITED_TEXT_SCALE = 1.3;
/** Beyond these, "Discrimination" no longer fits on one line of a small phone. */
const VARIANT_SCALE_LIMITS: Partial<Record<keyof typeof VARIANT_CLASSES, number>> = {
  figure: LIMITED_TEXT_SCALE,
  display: LIMITED_TEXT_SCALE,
  tabTitle: LIMITED_TEXT_SCALE,
  title: 1.5,
  cardTitle: 1.6,
  bodyStrong: 1.7,
};

/** The largest system text scale that text below the provider follows. */
export const TextScaleLimitContext = createContext(2);

/** The system text scale, read once at the root. */
export const FontScaleContext = createContext(1);

export interface TypographyProps extends TextProps {
  variant?: keyof typeof VARIANT_CLASSES;
  tone?: ColorToken;
  isCentered?: boolean;
  isTabular?: boolean;
}

/** Scales text itself: Android applies `maxFontSizeMultiplier` to the font size but not the line height. */
export function Typography({
  variant = 'body',
  tone = 'ink',
  isCentered,
  isTabular,
  maxFontSizeMultiplier,
  style,
  ...textProps
}: TypographyProps) {
  const { tw, colors } = useTheme();
  const contextLimit = useContext(TextScaleLimitContext);
  const scaleLimit =
    maxFontSizeMultiplier ?? Math.min(contextLimit, VARIANT_SCALE_LIMITS[variant] ?? contextLimit);
  const scale = Math.min(useContext(FontScaleContext), scaleLimit);
  const textStyle = StyleSheet.flatten<TextStyle>([
    tw.style(VARIANT_CLASSES[variant], isCentered && 'text-center', isTabular && 'tabular-nums'),
    { color: colors[tone] },
    style,
  ]);
  const { fontSize = 0, lineHeight = 0 } = textStyle;
  return (
    <Text
      {...textProps}
      allowFontScaling={false}
      style={{ ...textStyle, fontSize: fontSize * scale, lineHeight: lineHeight * scale }}
    />
  );
}
