import { StyleSheet, View } from 'react-native';
import { PageImage } from '../common/PageImage';
import { PageStatus } from '../common/PageStatus';

interface Props {
  path: string | undefined;
  size: { width: number; height: number };
  /** Where to cut, as a fraction of the page's height. */
  until: number;
  label: string;
}

/** The top of the first page. Showing it also loads that page for the Player. */
export function Opening({ path, size, until, label }: Props) {
  const pageRatio = size.width / size.height;
  return (
    <View style={[styles.window, { aspectRatio: pageRatio / until }]}>
      <PageImage path={path} accessibilityLabel={label} style={{ width: '100%', aspectRatio: pageRatio }} />
      <PageStatus path={path} />
    </View>
  );
}

const styles = StyleSheet.create({ window: { overflow: 'hidden' } });
