import { RECORDING, SAVE_EVERY_MS } from '../../constants/takes';
import type { Chunk } from '../input/noteTarget';
import { Observable } from '../observable';
import type { Played } from '../playback/intake';
import type { Player } from '../playback/player';
import type { Result } from '../practice/scorecard';
import { Draft } from './draft';
import type { TakeStore } from './takeStore';

/** Why a recording stopped, or that a take could not be saved. */
export type TakeNotice = 'saved' | 'full' | 'noMicrophone' | 'unsaved';

export interface RecorderState {
  /** The take of the latest try, once it is worth keeping. */
  takeId?: string;
  /** Set from the user's asking to record. `seconds` is set once sound arrives. */
  recording?: { seconds?: number };
  /** The result of a try that reached the end, until the music starts again. */
  ended?: Result;
  notice?: TakeNotice;
}

interface Context {
  store: TakeStore;
  scoreId: string;
  newId(): string;
  /** The date, in milliseconds. */
  now(): number;
}

/** How long before a take's first key the judge may date it. */
const JUDGED_EARLY_MS = 100;

/** Keeps each of a Player's tries as a take of notes, and with its sound while the user records. */
export class TakeRecorder extends Observable<RecorderState> {
  protected state: RecorderState = {};
  private draft?: Draft;
  /** The last take that could not be saved. The user is told once. */
  private failed?: Draft;
  private isPlaying = false;
  /** Whether some of the try under way is in an earlier take. */
  private isTryTaken = false;
  private saveTimer?: ReturnType<typeof setTimeout>;
  private tailTimer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly player: Player,
    private readonly context: Context,
  ) {
    super();
  }

  /** A recording is under way, and its first sound has arrived. */
  get hasSound(): boolean {
    return this.state.recording?.seconds !== undefined;
  }

  /** Returns the way to stop, which saves the take. */
  watch(): () => void {
    const { player } = this;
    const stops = [
      player.on('start', () => this.onStart()),
      player.on('stop', () => (this.isPlaying = false)),
      player.on('tryStart', () => this.onTryStart()),
      player.on('input', (played) => this.onInput(played)),
      player.on('result', (result) => this.onResult(result)),
      player.subscribe(() => this.isPlaying && this.notePosition()),
    ];
    return () => {
      this.stopRecording();
      this.close();
      for (const stop of stops) stop();
    };
  }

  /** From now on, the sound that `hear` is given is kept. A fresh try begins at the present measure. */
  record(): void {
    if (this.state.recording) return;
    this.player.pause();
    const { progress } = this.player.getState();
    this.player.restart();
    this.player.seekStep(progress);
    this.close();
    this.publish({ recording: {} });
  }

  readonly hear = ({ samples, sampleRate }: Chunk): void => {
    const { recording } = this.state;
    if (!recording) return;
    const nowMs = this.player.output.now();
    if (recording.seconds === undefined) this.close();
    // The user asked for this one, so it is starred, and no later try pushes it out.
    const draft = this.draft ?? this.open(nowMs, true);
    const partsBefore = draft.take.sound;
    draft.hear(samples, sampleRate, nowMs);
    const seconds = Math.floor(draft.recordedMs / 1000);
    if (seconds !== recording.seconds) this.publish({ ...this.state, recording: { seconds } });
    if (draft.isFull) this.stopRecording('full');
    else if (draft.take.sound !== partsBefore) this.save();
  };

  /** Also pauses the music, so that the take is judged. */
  stopRecording(notice?: TakeNotice): void {
    if (!this.state.recording) return;
    clearTimeout(this.tailTimer);
    const { hasSound } = this;
    if (hasSound) {
      this.player.pause();
      this.draft?.endSound();
      this.close();
    }
    this.publish({ ...this.state, recording: undefined, notice: notice ?? (hasSound ? 'saved' : undefined) });
  }

  readonly dismissNotice = (): void => this.publish({ ...this.state, notice: undefined });

  private onStart(): void {
    this.isPlaying = true;
    clearTimeout(this.tailTimer);
    if (this.state.ended) this.publish({ ...this.state, ended: undefined });
  }

  private onTryStart(): void {
    if (this.hasSound) this.draft?.nextTry();
    else {
      this.close();
      this.publish({ ...this.state, takeId: undefined });
    }
    this.isTryTaken = false;
  }

  private onInput(played: Played): void {
    if ('pedal' in played ? played.pedal : played.down) {
      if (!this.isPlaying || !this.player.getState().takesNotes) return;
      // The user may have deleted the take during a pause.
      if (this.draft && !this.context.store.canSave(this.draft.take.id)) {
        this.stopRecording();
        this.close();
      }
      this.draft ??= this.open(played.atMs);
    }
    if (!this.draft) return;
    this.draft.play(played);
    this.saveTimer ??= setTimeout(() => this.save(), SAVE_EVERY_MS);
  }

  /** The take stays open, as the last keys have yet to come up. */
  private onResult(result: Result): void {
    this.draft?.judge(result);
    this.save();
    if (!result.ended) return;
    this.publish({ ...this.state, ended: result });
    if (this.hasSound) this.tailTimer = setTimeout(() => this.stopRecording(), RECORDING.tailMs);
  }

  private open(clockMs: number, starred?: true): Draft {
    const { store, scoreId, newId, now } = this.context;
    const { source, hands, step, beat } = this.player.getState();
    const startedAt = new Date(now()).toISOString();
    const take = { id: newId(), scoreId, startedAt, durationMs: 0, source, hands, keys: 0, starred };
    store.begin(take.id);
    this.draft = new Draft(take, clockMs, this.isTryTaken ? clockMs - JUDGED_EARLY_MS : -Infinity);
    this.draft.moveTo(step.measure.number, beat, -Infinity);
    return this.draft;
  }

  private notePosition(): void {
    const { step, beat } = this.player.getState();
    this.draft?.moveTo(step.measure.number, beat, this.player.output.now());
  }

  private close(): void {
    this.save();
    this.isTryTaken ||= this.draft !== undefined;
    this.draft = undefined;
  }

  private save(): void {
    const { draft } = this;
    clearTimeout(this.saveTimer);
    this.saveTimer = undefined;
    if (!draft?.isWorthKeeping) return;
    if (this.state.takeId !== draft.take.id) this.publish({ ...this.state, takeId: draft.take.id });
    draft.save(this.context.store).catch(() => {
      // Sound would pile up in memory.
      if (draft === this.draft) this.stopRecording();
      if (this.failed !== draft) this.publish({ ...this.state, notice: 'unsaved' });
      this.failed = draft;
    });
  }
}
