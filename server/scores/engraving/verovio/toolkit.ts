/** Runs Verovio, which draws each system of a score as an SVG of its own. */
import type { toolkit as Toolkit, VerovioModule, VerovioOptions } from 'verovio';
import { clamp } from '../../../../src/lib/numbers';
import { Refusal } from '../../../refusal';
import { nodeRequire } from '../../nodeRequire';

interface Bindings {
  VerovioToolkit: typeof Toolkit;
  enableLogToBuffer: (enabled: boolean, module: VerovioModule) => void;
}

interface Drawn {
  width: number;
}

interface Job {
  musicXml: string;
  /** Changes the MEI that Verovio has made of it. */
  mend: (mei: string) => string;
  /** The length of each system. Without them each has its natural spacing. */
  widths?: number[];
  /** The least gap between each system's staves, in half spaces, where it needs more than usual. */
  gaps?: number[];
}

/** SVG units to one of those that Verovio's options use. */
const SVG_UNITS = 10;

/** In SVG units. A system that misses its width by less looks no different. */
const WIDTH_TOLERANCE = 150;
const STAFF_GAP = { usual: 9, widest: 24 };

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
  spacingStaff: STAFF_GAP.usual,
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

function draw<T extends Drawn>(toolkit: Toolkit, { musicXml, mend, widths, gaps }: Job, read: (svg: string) => T): T[] {
  const open = (data: string, options: object) => {
    toolkit.setOptions({ ...OPTIONS, ...options });
    if (!toolkit.loadData(data)) throw new Error('the engraver could not read it');
  };
  open(musicXml, { inputFrom: 'musicxml', breaks: 'none', xmlIdSeed: 1 });
  const mei = mend(toolkit.getMEI());
  // With the same seed, the ids that it makes up now would clash with those in the MEI.
  const openMei = () => open(mei, { inputFrom: 'mei', breaks: 'encoded', noJustification: !widths, xmlIdSeed: 2 });
  const gapOf = (index: number) => clamp(gaps?.[index] ?? 0, STAFF_GAP.usual, STAFF_GAP.widest);
  const render = (index: number) => {
    const width = widths?.[index];
    if (width) toolkit.setOptions({ pageWidth: Math.ceil(width / SVG_UNITS), spacingStaff: gapOf(index) });
    return read(toolkit.renderToSVG(index + 1));
  };
  openMei();
  const systems = Array.from({ length: toolkit.getPageCount() }, (_, index) => render(index));

  // A system keeps the settings of its first layout, and a tie or slur into it has it laid out with its neighbour's.
  // Those are drawn again from a fresh start, no two neighbours at a time.
  const isOff = ({ width }: T, index: number) =>
    Math.abs(width - (widths?.[index] ?? width)) > WIDTH_TOLERANCE || (index > 0 && gapOf(index) !== gapOf(index - 1));
  let wrong = systems.flatMap((system, index) => (isOff(system, index) ? index : []));
  while (wrong.length > 0) {
    openMei();
    let last = -Infinity;
    wrong = wrong.filter((index) => {
      if (index === last + 1) return true;
      systems[(last = index)] = render(index);
      return false;
    });
  }
  return systems;
}

/** Draws each system, and parses its SVG with `read`. */
export async function drawSystems<T extends Drawn>(job: Job, read: (svg: string) => T): Promise<T[]> {
  const toolkit = await (loaded ??= load());
  try {
    return draw(toolkit, job, read);
  } catch (error) {
    // A fault leaves Verovio's memory in an unknown state, so the next score gets a new instance.
    loaded = undefined;
    const cause = error instanceof Object && 'message' in error ? error.message : error;
    throw new Refusal('engraving_failed', `The score's notation could not be engraved: ${String(cause)}.`);
  }
}
