jest.mock('../../../src/lib/adapters/notationGlyphs', () => ({
  GLYPHS: new Proxy({}, { get: () => ({ path: 'M0 0', width: 100 }) }),
}));
