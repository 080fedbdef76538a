import { Image, type ImageProps } from 'expo-image';
import { useTheme } from '../../context/ThemeProvider';
import { useImage } from '../../hooks/catalogue/useImage';

/** An engraved page. It is black ink on nothing, so the dark theme tints it. `PageStatus` tells how it is loading. */
export function PageImage({ path = '', ...props }: ImageProps & { path: string | undefined }) {
  const { attempt, imageProps } = useImage(path);
  const { dark, colours } = useTheme();
  return (
    <Image
      key={attempt}
      {...imageProps}
      tintColor={dark ? colours.ink : undefined}
      accessible
      contentFit="fill"
      // One page is drawn in several strips, and iOS would make a smaller copy for each.
      allowDownscaling={false}
      loading="eager"
      draggable={false}
      {...props}
    />
  );
}
