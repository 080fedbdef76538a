import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons';
import type { Colours } from '../../constants/theme';
import { useTheme } from '../../context/ThemeProvider';

export type IconName = MaterialDesignIconsIconName;

/** Decoration only: the control around it carries the name. */
export function Icon({ name, size = 24, tone = 'ink' }: { name: IconName; size?: number; tone?: keyof Colours }) {
  const { colours } = useTheme();
  return <MaterialDesignIcons name={name} size={size} color={colours[tone]} allowFontScaling={false} aria-hidden />;
}
