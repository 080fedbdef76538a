import { useState } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { RADIUS, SPACE, TYPE } from '../../constants/theme';
import { useTheme } from '../../context/ThemeProvider';
import { themedStyles } from '../../hooks/themedStyles';
import { Text } from './Text';

interface Props extends TextInputProps {
  label: string;
  error?: string;
}

/** A field with its label above it and its error below. */
export function TextField({ label, error, style, ...props }: Props) {
  const styles = useStyles();
  const { colours, dark } = useTheme();
  const [focused, setFocused] = useState(false);
  return (
    <View style={styles.field}>
      <Text variant="label" tone="muted" aria-hidden>
        {label}
      </Text>
      <TextInput
        aria-label={label}
        placeholderTextColor={colours.muted}
        cursorColor={colours.accent}
        keyboardAppearance={dark ? 'dark' : 'light'}
        {...props}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[styles.input, focused && styles.focused, !!error && styles.wrong, style]}
      />
      {!!error && (
        <Text variant="small" tone="danger" role="alert">
          {error}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  field: { gap: SPACE.xs },
  input: {
    minHeight: 48,
    paddingHorizontal: SPACE.m,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colours.muted,
    backgroundColor: colours.paper,
    color: colours.ink,
    fontFamily: TYPE.body.fontFamily,
    fontSize: TYPE.title.fontSize,
    fontVariant: ['lining-nums'],
  },
  focused: { borderColor: colours.accent, outlineColor: colours.accent, outlineStyle: 'solid', outlineWidth: 1 },
  wrong: { borderColor: colours.danger, outlineColor: colours.danger },
}));
