import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { MAX_QUERY_LENGTH } from '../../constants/catalogue';
import { SEARCH } from '../../constants/strings';
import { FONTS, RADIUS, SPACE, TYPE } from '../../constants/theme';
import { useTheme } from '../../context/ThemeProvider';
import { themedStyles } from '../../hooks/themedStyles';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';

export function SearchField({ text, onChange }: { text: string; onChange(text: string): void }) {
  const styles = useStyles();
  const { colours } = useTheme();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.field, focused && styles.focused]}>
      <Icon name="magnify" tone="muted" />
      <TextInput
        testID="search-input"
        role="searchbox"
        aria-label={SEARCH.placeholder}
        placeholder={SEARCH.placeholder}
        placeholderTextColor={colours.muted}
        cursorColor={colours.accent}
        value={text}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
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
    paddingLeft: SPACE.m,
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
    paddingHorizontal: SPACE.s,
    fontFamily: FONTS.regular,
    fontSize: TYPE.title.fontSize,
    color: colours.ink,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
