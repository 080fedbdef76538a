import type { ScoreDocument } from '../../src/lib/score/schema';
import type { Reading } from './musicxml/readScore';

export type Music = Pick<Reading, 'tracks' | 'measures' | 'playOrder' | 'events'>;

/** A score's document in one layout, without its details and the addresses of its pages. */
export type Content = Pick<ScoreDocument, 'layout' | 'isPreview' | 'pageSize' | keyof Music>;
