import { Image, type ImageProps } from 'expo-image';
import { useApi } from '../../context/ApiProvider';
import { useTheme } from '../../context/ThemeProvider';

/** An engraved page. It is black ink on nothing, so the dark theme tints it. */
export function PageImage({ path, ...props }: ImageProps & { path: string | undefined }) {
  const api = useApi();
  const { dark, colours } = useTheme();
  return (
    <Image
      source={path && api.mediaUrl(path)}
      tintColor={dark ? colours.ink : undefined}
      accessible
      contentFit="fill"
      cachePolicy="memory-disk"
      loading="eager"
      draggable={false}
      {...props}
    />
  );
}
