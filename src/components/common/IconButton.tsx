import { StyleSheet } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

export function IconButton({ icon, label, ...props }: TappableProps & { icon: IconName; label: string }) {
  return (
    <Tappable aria-label={label} {...props} style={styles.button}>
      <Icon name={icon} />
    </Tappable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center', justifyContent: 'center' } });
