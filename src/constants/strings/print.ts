import { count } from './common';

export const PRINT = {
  title: 'Print or save',
  save: 'Save PDF',
  print: 'Print',
  range: 'Pages',
  example: 'Such as 1-3,5',
  chosen: (pages: number, total: number) => `${pages} of ${count(total, 'page')}`,
  page: (page: number) => `Page ${page}`,
  failed: { title: "The PDF couldn't be made", hint: 'Check that the device has room, then try again.' },
  preparing: { title: 'The printed pages are not ready', hint: 'They are being engraved. Try again in a minute.' },
  faults: {
    empty: 'Enter the pages, such as 1-3,5.',
    character: (character: string) => `“${character}” is not a page number. Use numbers, commas and hyphens only.`,
    unfinished: (part: string) => `“${part}” needs a page on both sides of the hyphen.`,
    malformed: (part: string) => `“${part}” is not a page or a range. Put commas between them, as in 1-3,5.`,
    backwards: (from: number, to: number) => `A range must run from low to high: ${to}-${from}, not ${from}-${to}.`,
    noSuchPage: (page: string, pageCount: number) =>
      `There is no page ${page}. ${pageCount === 1 ? 'This score has only page 1' : `Pages run from 1 to ${pageCount}`}.`,
  },
};
