import { Platform } from 'react-native';
import { INPUT } from '../../constants/strings/input';
import type { InputFailure } from '../../lib/input/instrument';

export function explain({ source, reason }: { source: 'microphone' | 'midi'; reason: InputFailure }): string {
  const remedy = Platform.OS === 'web' ? INPUT.allowInBrowser : INPUT.allowInSettings;
  return [INPUT.failures[source][reason], ...(reason === 'refused' ? [remedy] : []), INPUT.screenWorks].join(' ');
}
