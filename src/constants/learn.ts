export const DRILLS = ['treble', 'bass', 'keyFind'] as const;
export type Drill = (typeof DRILLS)[number];

export const QUESTIONS = { min: 10, max: 50, step: 5, initial: 20 };
export const WAIT_SEC = { min: 0, max: 5, step: 0.5, initial: 1.5 };
