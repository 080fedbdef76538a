/** As natively, setting `value` schedules it, so a cancel can erase it. `fadesFrom` is where the first fade begins. */
function fakeParam(graph) {
  let scheduled = [];
  const param = {
    get value() {
      return scheduled.at(-1)?.value ?? 1;
    },
    set value(value) {
      param.setValueAtTime(value, graph.currentTime);
    },
    setValueAtTime: (value, time) => scheduled.push({ value, time }),
    setTargetAtTime: () => (param.fadesFrom ??= param.value),
    cancelScheduledValues(from) {
      scheduled = scheduled.filter(({ time }) => time < Math.max(from, graph.currentTime));
    },
  };
  return param;
}

/** A silent stand-in for a Web Audio context that keeps its sources. It refuses what react-native-audio-api refuses. */
export function fakeGraph() {
  const node = (fields) => ({
    ...fields,
    connect(output) {
      this.output = output;
    },
  });
  const graph = {
    currentTime: 0,
    sampleRate: 48_000,
    destination: {},
    sources: [],
    createGain: () => node({ gain: fakeParam(graph) }),
    createStereoPanner: () => node({ pan: fakeParam(graph) }),
    createBuffer: (_, length, sampleRate) => ({ duration: length / sampleRate, copyToChannel: jest.fn() }),
    createBufferSource() {
      const source = node({
        playbackRate: fakeParam(graph),
        start(when = 0) {
          if (when < 0 || 'startsAt' in source) throw new Error('Cannot start twice or before zero.');
          source.startsAt = when;
        },
        stop(when) {
          if (!('startsAt' in source)) throw new Error('Cannot stop before starting.');
          source.stopsAt = when;
        },
      });
      // Tests still ask what a finished source played.
      let played;
      Object.defineProperty(source, 'buffer', {
        enumerable: true,
        get: () => played,
        set: (buffer) => (buffer ? (played = buffer) : (source.isFreed = true)),
      });
      graph.sources.push(source);
      return source;
    },
  };
  return graph;
}
