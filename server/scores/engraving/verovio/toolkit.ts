/** Runs Verovio, which draws each system of a score as an SVG of its own. */
import type { toolkit as Toolkit, VerovioModule, VerovioOptions } from 'verovio';
import { Refusal } from '../../../refusal';
import { nodeRequire } from '../../nodeRequire';

interface Bindings {
  VerovioToolkit: typeof Toolkit;
  enableLogToBuffer: (enabled: boolean, module: VerovioModule) => void;
}

interface Job {
  musicXml: string;
  /** Changes the MEI that Verovio has made of it. */
  mend: (mei: string) => string;
  /** The length of each system. Without them each has its natural spacing. */
  widths?: number[];
}

/** SVG units to one of those that Verovio's options use. */
const SVG_UNITS = 10;

const OPTIONS = {
  outputFormatRaw: true,
  pageWidth: 2100,
  pageMarginLeft: 0,
  pageMarginRight: 0,
  header: 'none',
  footer: 'none',
  expandNever: true,
  condenseFirstPage: true,
  systemDivider: 'none',
  minLastJustification: 0,
  spacingStaff: 9,
  spacingLinear: 0.22,
  spacingNonLinear: 0.55,
  staffLineWidth: 0.18,
  stemWidth: 0.22,
  useBraceGlyph: true,
  smuflTextFont: 'none',
  svgFormatRaw: true,
  svgRemoveXlink: true,
} as VerovioOptions;

let loaded: Promise<Toolkit> | undefined;

/** Only Verovio's ES module can be instantiated afresh. */
async function load(): Promise<Toolkit> {
  const { VerovioToolkit, enableLogToBuffer } = nodeRequire('verovio/esm') as Bindings;
  const createModule = nodeRequire('verovio/wasm').default as (overrides: object) => Promise<VerovioModule>;
  const module = await createModule({ print: () => {}, printErr: () => {} });
  enableLogToBuffer(true, module);
  return new VerovioToolkit(module);
}

/** Each system, as `read` makes it out from its SVG. */
export async function drawSystems<T>({ musicXml, mend, widths }: Job, read: (svg: string) => T): Promise<T[]> {
  const toolkit = await (loaded ??= load());
  const open = (data: string, options: object) => {
    toolkit.setOptions({ ...OPTIONS, ...options });
    if (!toolkit.loadData(data)) throw new Error('the engraver could not read it');
  };
  try {
    open(musicXml, { inputFrom: 'musicxml', breaks: 'none', xmlIdSeed: 1 });
    // With the same seed, the ids that it makes up now would clash with those in the MEI.
    open(mend(toolkit.getMEI()), { inputFrom: 'mei', breaks: 'encoded', noJustification: !widths, xmlIdSeed: 2 });
    return Array.from({ length: toolkit.getPageCount() }, (_, index) => {
      // A system is justified when it is first drawn, so each can have its own width.
      const width = widths?.[index];
      if (width) toolkit.setOptions({ pageWidth: Math.ceil(width / SVG_UNITS) });
      return read(toolkit.renderToSVG(index + 1));
    });
  } catch (error) {
    // A fault leaves Verovio's memory in an unknown state, so the next score gets a new instance.
    loaded = undefined;
    const cause = error instanceof Object && 'message' in error ? error.message : error;
    throw new Refusal('engraving_failed', `The score's notation could not be engraved: ${String(cause)}.`);
  }
}
