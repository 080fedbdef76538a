import { createContext, useContext } from 'react';
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import { TYPE, type Colours } from '../../constants/theme';
import { useTheme } from '../../context/ThemeProvider';

interface Props extends TextProps {
  variant?: keyof typeof TYPE;
  tone?: keyof Colours;
}

/** Caps the system's text size inside bars of fixed height. Elsewhere text grows freely. */
export const TextScaleLimit = createContext<number | undefined>(undefined);

const variants = StyleSheet.create(TYPE);

export function Text({ variant = 'body', tone = 'ink', style, ...props }: Props) {
  const { colours } = useTheme();
  const limit = useContext(TextScaleLimit);
  return (
    <NativeText maxFontSizeMultiplier={limit} {...props} style={[variants[variant], { color: colours[tone] }, style]} />
  );
}
