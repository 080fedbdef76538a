/** "Learn this piece": its steps, and how a learner moves through them. */
import * as z from 'zod';
import { LESSON_TEMPO, MOST_UNHEARD, PASS_ACCURACY } from '../../constants/learn';
import { lapOf, type Loop } from '../timeline/passes';
import type { Player } from '../playback/player';
import type { PlayerState } from '../playback/playerState';
import { accuracyOf, type Result } from '../practice/scorecard';
import type { Settings } from '../playback/settings';
import { openingOrder, previewLength } from '../score/previewLength';
import type { Hand, ScoreDocument } from '../score/schema';
import { cutSections } from './sections';

export type Task = keyof typeof LESSON_TEMPO;

export interface LessonStep {
  task: Task;
  /** From 1. The last step, which is the whole piece, has none. */
  section?: number;
  measures?: Loop;
}

/** Listen, each hand that has something to play, and both. A section of rests is left out. */
export function planLesson({ measures, events, tracks, playOrder }: ScoreDocument): LessonStep[] {
  const handOf = new Map(tracks.map(({ id, hand }) => [id, hand]));
  const struck = new Set(
    events.filter(({ kind }) => kind === 'note').map((note) => `${handOf.get(note.trackId)}${note.measure}`),
  );
  const sections = cutSections(measures).flatMap((range) => {
    const lap = lapOf(measures, playOrder, Math.max(0, playOrder.indexOf(range.from)), range);
    const hands = (['right', 'left'] satisfies Hand[]).filter((hand) =>
      lap.some(({ number }) => struck.has(`${hand}${number}`)),
    );
    const tasks: Task[] = ['listen', ...hands, ...(hands.length > 1 ? (['together'] as const) : [])];
    return hands.length > 0 ? [{ range, tasks }] : [];
  });
  const steps = sections.flatMap(({ range, tasks }, at) =>
    tasks.map((task) => ({ task, section: at + 1, measures: range })),
  );
  return [...steps, { task: 'whole' }];
}

function settingsFor({ task }: LessonStep) {
  const hands = task === 'right' || task === 'left' ? task : 'both';
  return {
    hands,
    mode: task === 'listen' ? 'listen' : 'playAlong',
    tempoPct: LESSON_TEMPO[task],
    ramp: undefined,
  } satisfies Partial<Settings>;
}

/** Leaves the player at the step's start, waiting for Play or the first key. */
export function setUpStep(player: Player, step: LessonStep): void {
  if (step.measures) return player.setPassage(step.measures, settingsFor(step));
  player.pause();
  player.dismissSummary();
  player.setLoop(undefined);
  player.set(settingsFor(step));
  player.restart();
}

/** The tempo is the learner's to change. Other hands, another mode or a loop are practice of their own. */
export function isOnStep(step: LessonStep, { passage, loop, hands, mode }: PlayerState): boolean {
  const wanted = settingsFor(step);
  const inPlace = !loop && passage?.from === step.measures?.from && passage?.to === step.measures?.to;
  return inPlace && hands === wanted.hands && mode === wanted.mode;
}

export const progressSchema = z.object({ step: z.int().min(0), of: z.int().min(1), learnt: z.boolean() });
export type Progress = z.infer<typeof progressSchema>;

/** Where to take a lesson of this many steps up. If the score has been corrected, that is about as far along. */
export function resume(saved: Progress | undefined, of: number): Progress {
  const step = saved ? Math.min(of - 1, Math.floor((saved.step * of) / saved.of)) : 0;
  return { step, of, learnt: saved?.learnt ?? false };
}

/**
 * Where the whole piece's lesson begins after its preview's. The two may cut their sections differently, so a step is
 * done if the preview's steps covered at least half of its measures in the same task.
 */
export function afterPreview(score: ScoreDocument, steps: readonly LessonStep[], saved: Progress): Progress {
  const count = previewLength(score.measures);
  const measures = score.measures.slice(0, count);
  const preview = planLesson({ ...score, measures, playOrder: openingOrder(score.playOrder, count) });
  const done = preview.slice(0, saved.learnt ? undefined : resume(saved, preview.length).step);
  const isDone = ({ task, measures: range }: LessonStep) => {
    if (!range) return false;
    const overlaps = done.map(({ task: other, measures: part }) =>
      part && other === task ? Math.max(0, Math.min(part.to, range.to) - Math.max(part.from, range.from) + 1) : 0,
    );
    return 2 * overlaps.reduce((sum, overlap) => sum + overlap, 0) > range.to - range.from;
  };
  return { step: steps.findIndex((step) => !isDone(step)), of: steps.length, learnt: false };
}

/**
 * What to save when an open lesson moves from `from` to `to`. Another device, or an account just signed in to, may be
 * further on than either, and keeps its place.
 */
export function toSave(saved: Progress | undefined, from: Progress, to: Progress): Progress {
  const isFurther = saved && resume(saved, to.of).step > Math.max(from.step, to.step);
  return { ...(isFurther ? saved : to), learnt: to.learnt || saved?.learnt === true };
}

export type Verdict = 'heard' | 'passed' | 'again' | 'incomplete' | 'unheard' | 'learnt';

/** A microphone loses a note here and there, and that costs nothing. A hand that it hardly hears was left out. */
function lacksAHand({ notes }: Result): boolean {
  return (['right', 'left'] satisfies Hand[]).some((hand) => {
    const own = notes.filter(({ written }) => written?.hand === hand);
    const unheard = own.filter(({ verdict }) => verdict === 'unheard').length;
    return own.length > 2 && unheard > own.length * MOST_UNHEARD;
  });
}

/** Listening has no result. A lesson that has been learnt starts from its beginning next time. */
export function afterTry(progress: Progress, result: Result | undefined): { verdict: Verdict; progress: Progress } {
  if (result && !result.whole) return { verdict: 'incomplete', progress };
  if (result && lacksAHand(result)) return { verdict: 'unheard', progress };
  if (result && result.misses > 0 && accuracyOf(result) < PASS_ACCURACY) return { verdict: 'again', progress };
  if (progress.step === progress.of - 1) return { verdict: 'learnt', progress: { ...progress, step: 0, learnt: true } };
  return { verdict: result ? 'passed' : 'heard', progress: { ...progress, step: progress.step + 1 } };
}
