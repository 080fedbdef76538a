import { MIDI_RATES, type KeyRates } from '../following/keyObservation';

/** A microphone loses more notes than a pianist does, most of all the inner and doubled ones of a chord. */
export const HEARD_RATES: KeyRates = {
  ...MIDI_RATES,
  losesNotes: true,
  wrong: 0.03,
  restruck: 0.02,
  omitted: [1, 0.25, 0.1, 0.04, 0.02, 0.01, 0.005, 0.003, 0.002, 0.001],
};
