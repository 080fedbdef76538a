import { StyleSheet, View } from 'react-native';
import { PLAYER } from '../../constants/strings/player';
import { useIsLoading } from '../../hooks/catalogue/useImage';
import type { PictureReading } from '../../hooks/pictures/usePictureReading';
import type { Slot } from '../../lib/pictures/screens';
import { PageCrop } from '../common/PageCrop';
import { PageStatus } from '../common/PageStatus';
import { boxStyle } from '../player/score/boxStyle';
import { Divider } from '../player/score/Dividers';

const keyOf = ({ tile }: Slot) => `${tile.line.index}:${tile.part}`;
const pageOf = ({ tile }: Slot) => tile.line.page;

/** The notation. With `drawsAhead`, what may show next is already drawn off screen, so a turn only moves it. */
export function PictureTiles({ reading, drawsAhead }: { reading: PictureReading; drawsAhead: boolean }) {
  const { score, size, view, nearby } = reading;
  const { pageImageUrls } = score;
  const isLoading = useIsLoading(pageImageUrls[(view.slots[0]?.tile.line.page ?? 1) - 1]);
  const screens = [...(drawsAhead && !isLoading ? nearby : []), { side: 0, slots: view.slots }];
  const staged = new Map(screens.flatMap(({ side, slots }) => slots.map((slot) => [keyOf(slot), { slot, side }])));
  // In an order that never changes, as a picture that is moved among its siblings may be loaded again.
  const tiles = [...staged].sort(([a], [b]) => (a < b ? -1 : 1));
  return (
    <>
      {tiles.map(([key, { slot, side }]) => {
        const { tile, drawn } = slot;
        const page = pageOf(slot);
        const namesPage = slot === view.slots.find((shown) => pageOf(shown) === page) && side === 0;
        return (
          <PageCrop
            key={key}
            path={pageImageUrls[page - 1]}
            pageSize={tile.line.picture}
            box={tile.box}
            drawn={{ ...drawn, x: drawn.x + side * size.width }}
            label={namesPage ? PLAYER.page(page, pageImageUrls.length) : undefined}
          />
        );
      })}
      {view.divider && <Divider along={view.divider} />}
    </>
  );
}

/** One spinner or Retry over all that shows of a page, while it is slow or has failed. */
export function PictureStatuses({ reading: { score, view } }: { reading: PictureReading }) {
  return [...new Set(view.slots.map(pageOf))].map((page) => {
    const boxes = view.slots.filter((slot) => pageOf(slot) === page).map(({ drawn }) => drawn);
    const [x, y] = [Math.min(...boxes.map((box) => box.x)), Math.min(...boxes.map((box) => box.y))];
    const w = Math.max(...boxes.map((box) => box.x + box.w)) - x;
    const h = Math.max(...boxes.map((box) => box.y + box.h)) - y;
    return (
      <View key={page} style={[styles.area, boxStyle({ x, y, w, h })]}>
        <PageStatus path={score.pageImageUrls[page - 1]} />
      </View>
    );
  });
}

const styles = StyleSheet.create({ area: { pointerEvents: 'box-none' } });
