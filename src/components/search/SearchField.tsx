import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { MAX_QUERY_LENGTH } from '../../constants/catalogue';
import { SEARCH } from '../../constants/strings/search';
import { RADIUS, SPACE, TYPE } from '../../constants/theme';
import { useTheme } from '../../context/ThemeProvider';
import { themedStyles } from '../../hooks/themedStyles';
import { IconButton } from '../common/IconButton';

interface Props {
  text: string;
  onChange(text: string): void;
  onSubmit(): void;
}

export function SearchField({ text, onChange, onSubmit }: Props) {
  const styles = useStyles();
  const { colours, dark } = useTheme();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.field, focused && styles.focused]}>
      <IconButton icon="magnify" label={SEARCH.find} onPress={onSubmit} />
      <TextInput
        testID="search-input"
        role="searchbox"
        aria-label={SEARCH.placeholder}
        placeholder={SEARCH.placeholder}
        placeholderTextColor={colours.muted}
        selectionColor={colours.accent}
        keyboardAppearance={dark ? 'dark' : 'light'}
        returnKeyType="search"
        value={text}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        style={styles.input}
      />
      {text !== '' && <IconButton icon="close" label={SEARCH.clear} onPress={() => onChange('')} />}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: SPACE.l,
    marginTop: SPACE.m,
    marginBottom: SPACE.xs,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colours.muted,
    backgroundColor: colours.surface,
  },
  focused: { borderColor: colours.accent, outlineColor: colours.accent, outlineStyle: 'solid', outlineWidth: 1 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    color: colours.ink,
    fontFamily: TYPE.body.fontFamily,
    fontSize: TYPE.title.fontSize,
    fontVariant: ['lining-nums'],
    // The frame shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
