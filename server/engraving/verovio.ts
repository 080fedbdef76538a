/** Runs Verovio, which draws each system of a score as an SVG of its own. */
import type { toolkit as Toolkit, VerovioModule, VerovioOptions } from 'verovio';
import { Refusal } from '../refusal';
import { MARGIN, PAGE_WIDTH, SVG_UNITS } from './page';

interface Bindings {
  VerovioToolkit: typeof Toolkit;
  enableLogToBuffer: (enabled: boolean, module: VerovioModule) => void;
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

let loaded: Promise<Toolkit> | undefined;

async function load(): Promise<Toolkit> {
  const { VerovioToolkit, enableLogToBuffer } = nodeRequire('verovio/esm') as Bindings;
  const createModule = nodeRequire('verovio/wasm').default as (overrides: object) => Promise<VerovioModule>;
  const module = await createModule({ print: () => {}, printErr: () => {} });
  enableLogToBuffer(true, module);
  return new VerovioToolkit(module);
}

const endsRolled = (musicXml: string) =>
  musicXml.split('</part>').some((part) => part.includes('arpeggiate', part.lastIndexOf('<measure ')));

function draw(toolkit: Toolkit, musicXml: string, take: (index: number, svg: string) => void): void {
  // A last measure that would stand alone joins the system before it. Verovio crashes if that moves a rolled chord.
  toolkit.setOptions({ ...OPTIONS, breaksNoWidow: !endsRolled(musicXml) });
  if (!toolkit.loadData(musicXml)) throw new Error('the engraver could not read it');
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
    toolkit.setOptions({ pageWidth: Math.round((PAGE_WIDTH / SVG_UNITS) * widening) });
    take(index, toolkit.renderToSVG(index + 1));
  }
}

/** Each system, as `read` makes it out from its SVG. */
export async function drawSystems<T>(musicXml: string, read: (svg: string) => T): Promise<T[]> {
  const toolkit = await (loaded ??= load());
  const systems: T[] = [];
  try {
    draw(toolkit, musicXml, (index, svg) => (systems[index] = read(svg)));
  } catch (error) {
    // A fault leaves Verovio's memory in an unknown state, so the next score gets a new instance.
    loaded = undefined;
    const cause = error instanceof Object && 'message' in error ? error.message : error;
    throw new Refusal('engraving_failed', `The score's notation could not be engraved: ${String(cause)}.`);
  }
  return systems;
}
