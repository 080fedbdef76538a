import { KEY_WIDTH } from '../../constants/piano';
import { clamp } from '../numbers';
import { Observable } from '../observable';
import type { PlayerState } from '../playback/playerState';
import { plays } from '../playback/timeline';
import { WHITE_KEYS } from './keys';
import { centredOn, centreOf, follow, openingSpan, stretchOf, type Stretch } from './viewport';

interface View extends Stretch {
  /** The keys are already there, and may still be gliding, so the view must not be moved. */
  scrolledByUser?: boolean;
}

type Music = Pick<PlayerState, 'due' | 'step' | 'nextStep' | 'hands' | 'playAlong'>;

/** In white keys: a scroll view rounds its offset to whole pixels. */
const SCROLL_NOISE = 0.04;

/** The stretch of keys that the strip shows. */
export class Strip extends Observable<View> {
  protected state: View;
  private preferredSpan: number;
  private zoomedByUser = false;
  private followed?: Music;

  /** Opens on the piece's range, then makes sure of the keys that are due. */
  constructor(
    pieceKeys: readonly number[],
    private readonly widthPt: number,
    music: Music,
  ) {
    super();
    const range = stretchOf(pieceKeys);
    this.preferredSpan = openingSpan(range, widthPt);
    this.state = centredOn(range ? centreOf(range) : WHITE_KEYS / 2, this.preferredSpan);
    this.show(music, this.preferredSpan);
  }

  /** Moves only when the due keys change, so the user can look elsewhere in between. */
  follow(music: Music): void {
    if (music.due === this.followed?.due && music.playAlong === this.followed.playAlong) return;
    const narrowestKey = music.playAlong ? KEY_WIDTH.phrasePlayed : KEY_WIDTH.phraseHeard;
    this.show(music, this.zoomedByUser ? this.preferredSpan : this.widthPt / narrowestKey);
  }

  /** Above 1 the keys grow. */
  zoom(factor: number): void {
    this.zoomedByUser = true;
    this.preferredSpan = clamp(this.state.span / factor, this.widthPt / KEY_WIDTH.largest, WHITE_KEYS);
    this.publish(centredOn(centreOf(this.state), this.preferredSpan));
  }

  centreOn(centre: number): void {
    this.publish(centredOn(centre, this.state.span));
  }

  /** Takes note of where the user's own scrolling has left the keys. */
  scrolledTo(left: number): void {
    if (Math.abs(left - this.state.left) > SCROLL_NOISE)
      this.publish({ left, span: this.state.span, scrolledByUser: true });
  }

  private show(music: Music, widest: number): void {
    const { due, step, nextStep, hands } = music;
    const sameHands = hands === (this.followed ?? music).hands;
    this.followed = music;
    const dueKeys = Object.keys(due).map(Number);
    const ahead = [...step.notes, ...nextStep.notes].filter((note) => plays(hands, note)).map((note) => note.midi);
    const phrase = stretchOf([...dueKeys, ...ahead]);
    const dueStretch = stretchOf(dueKeys);
    if (!dueStretch || !phrase) return;
    const view = sameHands ? this.state : centredOn(centreOf(phrase), this.preferredSpan);
    this.publish(follow(view, dueStretch, phrase, { preferred: this.preferredSpan, widest }));
  }
}
