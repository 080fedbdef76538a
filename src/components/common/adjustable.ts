import type { ViewProps } from 'react-native';

interface Value {
  min: number;
  max: number;
  now: number;
  text: string;
}

/** Presents a view to screen readers as a value that they can step up and down. */
export function adjustable(label: string, value: Value, onStep: (by: 1 | -1) => void): ViewProps {
  return {
    accessible: true,
    // iOS makes no adjustable trait from `role: 'slider'`.
    accessibilityRole: 'adjustable',
    'aria-label': label,
    'aria-valuemin': value.min,
    'aria-valuemax': value.max,
    'aria-valuenow': Math.round(value.now),
    'aria-valuetext': value.text,
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: (event) => onStep(event.nativeEvent.actionName === 'increment' ? 1 : -1),
  };
}
