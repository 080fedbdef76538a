import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

/** Runs when the user comes back to this screen, but not when it first opens. */
export function useOnReturn(action: () => unknown): void {
  const navigation = useNavigation();
  const act = useEffectEvent(action);
  useEffect(() => {
    let hasLeft = false;
    const stops = [
      navigation.addListener('blur', () => (hasLeft = true)),
      navigation.addListener('focus', () => hasLeft && act()),
    ];
    return () => stops.forEach((stop) => stop());
  }, [navigation]);
}
