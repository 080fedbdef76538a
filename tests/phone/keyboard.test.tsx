/** The keyboard's native touch handling, with the events that Android sends. */
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { createRef } from 'react';
import { NativeModules, StyleSheet } from 'react-native';
import { Keyboard } from '../../src/components/keyboard/Keyboard';
import { ScrollLayer } from '../../src/components/player/keys/ScrollLayer';
import { ThemeProvider } from '../../src/context/ThemeProvider';
import { layOutKeyboard } from '../../src/lib/keyboard/panes';

const [C4, D4, E4] = [60, 62, 64];
/** Where the keyboard lies on the screen, which it is not told. */
const ORIGIN = { x: 47, y: 500 };
const from = (left, span) => layOutKeyboard({ form: 'single', stretches: [{ left, span }] }, 360, 120);
const FROM_C4 = from(23, 12);

async function keyboard(first = {}) {
  const notes = [];
  let touches = [];
  const drawn = (props) => (
    <ThemeProvider>
      <Keyboard
        layout={FROM_C4}
        lights={{}}
        clock={{ now: () => 1234 }}
        onNote={(note) => notes.push(note)}
        {...props}
      />
    </ThemeProvider>
  );
  await render(drawn(first));
  const send = (name, touch) =>
    fireEvent(screen.getByTestId('key-bed'), name, { nativeEvent: { changedTouches: [touch], touches } });
  return {
    notes,
    played: () => notes.map(({ midi, down }) => (down ? midi : -midi)),
    update: (props) => screen.rerender(drawn(props)),
    /** A later finger gets the first one's `locationX` and `locationY`. */
    press(identifier, x, y) {
      const { locationX = x, locationY = y } = touches[0] ?? {};
      touches = [...touches, { identifier, pageX: ORIGIN.x + x, pageY: ORIGIN.y + y, locationX, locationY }];
      return send('touchStart', touches.at(-1));
    },
    lift(identifier) {
      touches = touches.filter((touch) => touch.identifier !== identifier);
      return send('touchEnd', { identifier });
    },
    loseTouches: () => (touches = []),
  };
}

/** Across the keyboard, the middle of a key as it is drawn. */
function drawnAt(midi) {
  const key = screen.getByTestId(`key-${midi}`);
  const { left, width } = StyleSheet.flatten(key.props.style);
  return StyleSheet.flatten(key.parent.props.style).left + left + width / 2;
}

test('each finger plays its own key, with a time and a source', async () => {
  const { press, lift, notes, played } = await keyboard();
  await press(0, drawnAt(C4), 110);
  await press(1, drawnAt(63), 30);
  await lift(1);
  expect(played()).toEqual([C4, 63, -63]);
  expect(notes[0]).toEqual({ midi: C4, down: true, atMs: 1234, source: 'screen' });
});

test('with a key held, a tap on a button above the keyboard plays nothing', async () => {
  const { press, lift, played } = await keyboard();
  await press(0, drawnAt(C4), 110);
  await press(1, drawnAt(E4), -70);
  await lift(1);
  expect(played()).toEqual([C4]);
});

test('after a zoom, the key that is touched is the one drawn there', async () => {
  const { press, update, played } = await keyboard();
  await update({ layout: from(24.5, 7.3) });
  expect(drawnAt(E4)).toBeCloseTo(360 / 7.3);
  await press(0, drawnAt(E4), 110);
  expect(played()).toEqual([E4]);
});

test('the keys wait to move until the last finger lifts', async () => {
  const { press, lift, update, played } = await keyboard();
  const before = drawnAt(D4);
  await press(0, drawnAt(C4), 110);
  await update({ layout: from(20, 12) });
  await press(1, before, 110);
  await lift(0);
  expect([drawnAt(D4), played()]).toEqual([before, [C4, D4, -C4]]);
  await lift(1);
  expect(drawnAt(D4)).toBeCloseTo(before + 90);
});

test('a finger whose end never came is let go at the next touch', async () => {
  const { press, loseTouches, played } = await keyboard();
  await press(3, drawnAt(C4), 110);
  loseTouches();
  await press(0, drawnAt(E4), 110);
  expect(played()).toEqual([C4, -C4, E4]);
});

test('labels are in letters, in solfège or off, and a light can still name its key', async () => {
  const lights = { [D4]: { tone: 'right', finger: 2 }, 70: { tone: 'correct', flat: true, named: true } };
  const textOn = (midi) =>
    screen
      .getByTestId(`key-${midi}`)
      .queryAll((node) => node.type === 'Text')
      .map((node) => node.props.children);
  const { update } = await keyboard({ lights });
  expect([C4, D4, E4, 70].map(textOn)).toEqual([['C4'], [2, 'D'], [], ['B♭']]);
  await update({ lights, names: 'solfege' });
  expect([C4, D4, E4, 70].map(textOn)).toEqual([['Do4'], [2, 'Re'], [], ['Si♭']]);
  await update({ lights, labels: false });
  expect([C4, D4, E4, 70].map(textOn)).toEqual([[], [2], [], ['B♭']]);
  expect(screen.getByTestId('key-70')).toHaveAccessibleName('B♭4, correct');
});

test('the falling notes are moved by the native animation module', async () => {
  const layer = createRef();
  await render(<ScrollLayer ref={layer} />);
  layer.current.moveDown(42);
  await waitFor(() =>
    expect(NativeModules.NativeAnimatedModule.setAnimatedNodeValue).toHaveBeenCalledWith(expect.any(Number), 42),
  );
});
