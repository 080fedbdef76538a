import { TextInput, type TextInputProps } from 'react-native';
import { RADIUS, TOUCH, TYPE } from '../../../constants/theme';
import { themedStyles } from '../../../hooks/themedStyles';

export function NumberField({ style, ...props }: TextInputProps) {
  const styles = useStyles();
  return (
    <TextInput
      inputMode="numeric"
      returnKeyType="done"
      selectTextOnFocus
      maxLength={12}
      {...props}
      style={[styles.field, style]}
    />
  );
}

const useStyles = themedStyles((colours) => ({
  field: {
    width: 56,
    minHeight: TOUCH,
    padding: 0,
    textAlign: 'center',
    fontFamily: TYPE.number.fontFamily,
    // Safari zooms in on a field with smaller text.
    fontSize: TYPE.body.fontSize,
    color: colours.ink,
    borderWidth: 1,
    borderRadius: RADIUS,
    borderColor: colours.muted,
    backgroundColor: colours.paper,
  },
}));
