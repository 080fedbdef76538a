/** Runs Verovio, which draws each system of a score as an SVG of its own. */
import type { toolkit as Toolkit, VerovioModule, VerovioOptions } from 'verovio';
import { Refusal } from '../../refusal';
import { MARGIN, PAGE_WIDTH, SVG_UNITS } from './page';

interface Bindings {
  VerovioToolkit: typeof Toolkit;
  enableLogToBuffer: (enabled: boolean, module: VerovioModule) => void;
}

interface Source {
  musicXml: string;
  measureIds: string[];
}

// Only Verovio's ES module can be instantiated afresh. Node's own `require` loads it under tsx and Jest alike.
const nodeRequire = process.getBuiltinModule('node:module').createRequire(__filename);

const OPTIONS = {
  inputFrom: 'musicxml',
  pageWidth: PAGE_WIDTH / SVG_UNITS,
  pageMarginLeft: MARGIN.left / SVG_UNITS,
  pageMarginRight: MARGIN.right / SVG_UNITS,
  systemMaxPerPage: 1,
  breaks: 'auto',
  header: 'none',
  footer: 'none',
  expandNever: true,
  condenseFirstPage: true,
  systemDivider: 'none',
  minLastJustification: 0.5,
  spacingStaff: 9,
  spacingLinear: 0.22,
  spacingNonLinear: 0.55,
  staffLineWidth: 0.18,
  stemWidth: 0.22,
  useBraceGlyph: true,
  smuflTextFont: 'none',
  svgBoundingBoxes: true,
  svgContentBoundingBoxes: true,
  svgFormatRaw: true,
  svgRemoveXlink: true,
  xmlIdSeed: 1,
} as VerovioOptions;

/** A system that Verovio reports as squeezed is engraved wider, to this share of its natural width, and scaled down. */
const TIGHTEST = 0.92;
const WIDEST = 4;
const OTHER_SCALES = [1.04, 0.96, 1.08, 0.92, 1.12];
/** Each try lays the score out again, so a longer score keeps its first layout. */
const MOST_SYSTEMS_TO_BALANCE = 30;

let loaded: Promise<Toolkit> | undefined;

async function load(): Promise<Toolkit> {
  const { VerovioToolkit, enableLogToBuffer } = nodeRequire('verovio/esm') as Bindings;
  const createModule = nodeRequire('verovio/wasm').default as (overrides: object) => Promise<VerovioModule>;
  const module = await createModule({ print: () => {}, printErr: () => {} });
  enableLogToBuffer(true, module);
  return new VerovioToolkit(module);
}

const pageWidthAt = (scale: number) => Math.round((PAGE_WIDTH / SVG_UNITS) * scale);

/**
 * Lays the score out a little wider or narrower while its last measure stands alone, and returns the scale chosen.
 * Verovio's own `breaksNoWidow` can crash.
 */
function balanceEnding(toolkit: Toolkit, measureIds: string[]): number {
  let scale = 1;
  for (const next of [...OTHER_SCALES, 1]) {
    const [earlier, before, last] = measureIds.slice(-3).map((id) => toolkit.getPageWithElement(id));
    if (!last || last === before || earlier !== before || last > MOST_SYSTEMS_TO_BALANCE) break;
    scale = next;
    toolkit.setOptions({ pageWidth: pageWidthAt(scale) });
    toolkit.redoLayout();
  }
  return scale;
}

function draw(toolkit: Toolkit, { musicXml, measureIds }: Source, take: (index: number, svg: string) => void): void {
  toolkit.setOptions(OPTIONS);
  if (!toolkit.loadData(musicXml)) throw new Error('the engraver could not read it');
  const scale = balanceEnding(toolkit, measureIds);
  const squeezed = new Map<number, number>();
  for (let index = 0; index < toolkit.getPageCount(); index++) {
    const svg = toolkit.renderToSVG(index + 1);
    const ratio = /highly compressed.*?: (-?[\d.]+)/.exec(toolkit.getLog())?.[1];
    if (ratio) squeezed.set(index, Number(ratio));
    else take(index, svg);
  }
  if (squeezed.size === 0) return;
  // A system is justified when it is first drawn, so a new layout with the same breaks lets each have its own width.
  toolkit.redoLayout();
  for (const [index, ratio] of squeezed) {
    const widening = TIGHTEST / Math.max(ratio, TIGHTEST / WIDEST);
    toolkit.setOptions({ pageWidth: pageWidthAt(scale * widening) });
    take(index, toolkit.renderToSVG(index + 1));
  }
}

/** Each system, as `read` makes it out from its SVG. */
export async function drawSystems<T>(source: Source, read: (svg: string) => T): Promise<T[]> {
  const toolkit = await (loaded ??= load());
  const systems: T[] = [];
  try {
    draw(toolkit, source, (index, svg) => (systems[index] = read(svg)));
  } catch (error) {
    // A fault leaves Verovio's memory in an unknown state, so the next score gets a new instance.
    loaded = undefined;
    const cause = error instanceof Object && 'message' in error ? error.message : error;
    throw new Refusal('engraving_failed', `The score's notation could not be engraved: ${String(cause)}.`);
  }
  return systems;
}
