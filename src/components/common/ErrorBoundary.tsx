import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { COMMON } from '../../constants/strings/common';
import { Button } from './Button';
import { Message } from './Message';
import { Screen } from './Screen';

function Crashed({ resetErrorBoundary }: FallbackProps) {
  const navigation = useNavigation();
  return (
    <Screen>
      <Message icon="alert-outline" title={COMMON.crashed} hint={COMMON.crashedHint}>
        <Button label={COMMON.startAgain} onPress={() => resetErrorBoundary()} />
        {navigation.canGoBack() && <Button mode="text" label={COMMON.back} onPress={() => navigation.goBack()} />}
      </Message>
    </Screen>
  );
}

/** A navigator's `screenLayout`: a screen that throws is replaced alone, and the rest of the app goes on. */
export function withErrorBoundary({ children }: { children: ReactElement }) {
  return <ErrorBoundary FallbackComponent={Crashed}>{children}</ErrorBoundary>;
}
