import { playing } from '../../../bench/hearing/takes';
import { fluidPiano } from '../../../tests/support/hearing/programs';
import { listenTo } from '../../../tests/support/hearing/take';

function shareAccepted(sizes, faults) {
  const outcomes = listenTo(playing('test', 2, { sizes, faults }, fluidPiano('FluidR3 GM')));
  return outcomes.filter(({ acceptedMs }) => acceptedMs !== undefined).length / outcomes.length;
}

test('a FluidSynth piano in a noisy room passes when it is right, and not when it is wrong', () => {
  expect(shareAccepted([1, 2, 3, 4], [undefined])).toBeGreaterThan(0.9);
  expect(shareAccepted([1], ['semitone', 'octave'])).toBeLessThan(0.08);
});
