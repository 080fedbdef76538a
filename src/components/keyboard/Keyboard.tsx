import { Fragment, useCallback, useEffect, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { FELT } from '../../constants/keyboard';
import { KEYBOARD } from '../../constants/strings/keyboard';
import { useFingers } from '../../hooks/keyboard/useFingers';
import { themedStyles } from '../../hooks/themedStyles';
import type { Clock } from '../../lib/audio/output';
import type { NameStyle } from '../../lib/keyboard/keys';
import type { KeyLights } from '../../lib/keyboard/lights';
import type { NoteInput } from '../../lib/keyboard/noteInput';
import { mayMove, type KeyboardLayout, type Pane } from '../../lib/keyboard/panes';
import { KeyBed } from './KeyBed';
import { KeyWindow } from './KeyWindow';
import { PianoKey } from './PianoKey';

interface Props {
  /** From `layOutKeyboard`. A new one waits for the fingers to lift, except those on `held` keys. */
  layout: KeyboardLayout;
  /** Keys that are written to be held while the lit ones are played. */
  held?: readonly number[];
  lights: KeyLights;
  /** Keys that are held down on some other instrument. */
  down?: readonly number[];
  names?: NameStyle;
  /** Off, no key shows its name unless its light says so. */
  labels?: boolean;
  /** Gives the notes their time. */
  clock: Clock;
  onNote(note: NoteInput): void;
  /** Fills the headroom above a pane, and so moves only when its keys do. */
  above?(pane: Pane): ReactNode;
  /** The platform has moved a pane to show a focused key. */
  onReveal?(pane: number, centre: number): void;
}

/** Piano keys that show lights and emit notes. They make no sound, and know nothing of scores or of their place. */
export function Keyboard({ layout: wanted, lights, down = [], names = 'letter', labels = true, ...props }: Props) {
  const styles = useStyles();
  const fingers = useFingers(props.clock, props.onNote);
  const [layout, setLayout] = useState(wanted);
  const isResized = layout.width !== wanted.width || layout.height !== wanted.height;
  if (layout !== wanted && (isResized || mayMove(fingers.keys, props.held))) setLayout(wanted);

  // A stable callback, so that only the keys that change render again.
  const latest = useRef(fingers);
  useEffect(() => void (latest.current = fingers));
  const tap = useCallback((midi: number) => latest.current.tap(midi), []);

  return (
    <View role="group" aria-label={KEYBOARD.keyboard} testID="keyboard">
      <KeyBed fingers={fingers} layout={layout} lights={lights}>
        {layout.panes.map((pane, index) => {
          const { left, top, width } = pane.box;
          return (
            <Fragment key={index}>
              <View
                style={[
                  styles.headroom,
                  { left, width, top: top - FELT - pane.headroom, height: pane.headroom + FELT },
                ]}
              >
                {pane.headroom > 0 && props.above?.(pane)}
              </View>
              <KeyWindow pane={pane} onReveal={(centre) => props.onReveal?.(index, centre)}>
                {pane.keys.map((shape) => (
                  <PianoKey
                    key={shape.midi}
                    shape={shape}
                    keyWidth={pane.keyWidth}
                    down={down.includes(shape.midi) || fingers.keys.includes(shape.midi)}
                    names={names}
                    labels={labels}
                    onTap={tap}
                    {...lights[shape.midi]}
                  />
                ))}
              </KeyWindow>
            </Fragment>
          );
        })}
      </KeyBed>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  headroom: { position: 'absolute', borderBottomWidth: FELT, borderBottomColor: colours.felt },
}));
