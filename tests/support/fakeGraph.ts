/** A silent stand-in for a Web Audio context that keeps its sources. It refuses what react-native-audio-api refuses. */
export function fakeGraph() {
  const param = () => ({ value: 1, setTargetAtTime: jest.fn(), cancelScheduledValues: jest.fn() });
  const graph = {
    currentTime: 0,
    sampleRate: 48_000,
    destination: {},
    sources: [],
    createGain: () => ({ gain: param(), connect: jest.fn() }),
    createBuffer: (_, length, sampleRate) => ({ duration: length / sampleRate, copyToChannel: jest.fn() }),
    createBufferSource() {
      const source = {
        playbackRate: param(),
        connect: jest.fn(),
        start(when = 0) {
          if (when < 0 || 'startsAt' in source) throw new Error('Cannot start twice or before zero.');
          source.startsAt = when;
        },
        stop(when) {
          if (!('startsAt' in source)) throw new Error('Cannot stop before starting.');
          source.stopsAt = when;
        },
      };
      graph.sources.push(source);
      return source;
    },
  };
  return graph;
}
