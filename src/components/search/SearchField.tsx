import { useState } from 'react';
import { Searchbar } from 'react-native-paper';
import { MAX_QUERY_LENGTH } from '../../constants/catalogue';
import { SEARCH } from '../../constants/strings/search';
import { RADIUS, SPACE, TYPE } from '../../constants/theme';
import { themedStyles } from '../../hooks/themedStyles';

interface Props {
  text: string;
  onChange(text: string): void;
  onSubmit(): void;
}

export function SearchField({ text, onChange, onSubmit }: Props) {
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  return (
    <Searchbar
      testID="search-input"
      aria-label={SEARCH.placeholder}
      placeholder={SEARCH.placeholder}
      searchAccessibilityLabel={SEARCH.find}
      clearAccessibilityLabel={SEARCH.clear}
      value={text}
      onChangeText={onChange}
      onSubmitEditing={onSubmit}
      onIconPress={onSubmit}
      onFocus={() => setFocused(true)}
      onBlur={() => setFocused(false)}
      maxLength={MAX_QUERY_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      style={[styles.field, focused && styles.focused]}
      inputStyle={styles.input}
    />
  );
}

const useStyles = themedStyles((colours) => ({
  field: {
    marginHorizontal: SPACE.l,
    marginTop: SPACE.m,
    marginBottom: SPACE.xs,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colours.muted,
    backgroundColor: colours.surface,
  },
  focused: { borderColor: colours.accent, outlineColor: colours.accent, outlineStyle: 'solid', outlineWidth: 1 },
  input: { minHeight: 48, fontSize: TYPE.title.fontSize, fontVariant: ['lining-nums'] },
}));
