import { Text } from '../common/Text';

export const ErrorText = ({ children }: { children: string | undefined }) =>
  !!children && (
    <Text tone="danger" role="alert">
      {children}
    </Text>
  );
