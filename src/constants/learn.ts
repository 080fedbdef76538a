export const DRILLS = ['treble', 'bass', 'keyFind'] as const;
export type Drill = (typeof DRILLS)[number];

export const QUESTIONS = { min: 10, max: 50, step: 5, initial: 20 };
export const WAIT_SEC = { min: 0, max: 5, step: 0.5, initial: 1.5 };
/** With no wait, the verdict still shows this long, beside the next question. */
export const LEAST_FEEDBACK_MS = 500;

/** A drill opens with this many notes, and adds `more` once every note has been right `streak` times running. */
export const WIDENING = { first: 5, more: 2, streak: 2 };
/** How often a note is asked, by its streak. A note that was just missed has a streak of -1. */
export const NOTE_WEIGHTS = [12, 5, 4, 1.5, 0.6];

/** In measures. */
export const SECTION = { shortest: 2, best: 4, longest: 8 };
/** In percent of the written tempo. */
export const LESSON_TEMPO = { listen: 70, right: 60, left: 60, together: 60, whole: 80 };
/** The accuracy, in percent, that leads on to the next step. */
export const PASS_ACCURACY = 80;
/** The delay before a lesson's listening step starts to play. */
export const LISTEN_DELAY_MS = 900;

/** The scores of this set are the beginner's path, in the set's order. */
export const PATH_SET = "Beginner's path";
export const MAX_PATH_LENGTH = 100;

/** The share of one hand's notes that may go unheard in a try that passes. */
export const MOST_UNHEARD = 0.75;
