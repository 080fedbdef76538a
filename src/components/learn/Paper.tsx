import { View, type ViewProps } from 'react-native';
import { RADIUS } from '../../constants/theme';
import { themedStyles } from '../../hooks/themedStyles';

/** A panel in the colour of a score's page. */
export function Paper({ style, ...props }: ViewProps) {
  const styles = useStyles();
  return <View {...props} style={[styles.paper, style]} />;
}

const useStyles = themedStyles((colours) => ({
  paper: { borderRadius: RADIUS, borderWidth: 1, borderColor: colours.rule, backgroundColor: colours.paper },
}));
