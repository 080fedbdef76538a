import { SPACE } from '../../constants/theme';
import { themedStyles } from '../../hooks/themedStyles';
import { Tappable, type TappableProps } from './Tappable';

/** A ruled row of a list, which opens something. */
export function ListRow({ style, ...props }: TappableProps) {
  const styles = useStyles();
  return <Tappable {...props} style={[styles.row, style]} />;
}

const useStyles = themedStyles((colours) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    marginHorizontal: SPACE.l,
    paddingVertical: SPACE.m,
    borderTopWidth: 1,
    borderTopColor: colours.rule,
  },
}));
