export const DETAIL = {
  play: 'Play',
  arrangedBy: (arranger: string) => `Arranged by ${arranger}`,
  duration: 'Duration',
  pages: 'Pages',
  metre: 'Metre',
  measures: 'Measures',
  opening: 'The opening measures',
  tracks: 'Tracks',
  source: 'Source',
  licence: 'Licence',
  browse: 'Browse the catalogue',
};
