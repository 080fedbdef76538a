import type { Category } from '../../../src/lib/score/schema';
import type { View } from '../../scores/rendition/rendition';
import type { SubjectData } from '../../storage/subjectData';
import { firstMigration } from '../migrations/001-catalogue';
import { editionsMigration } from '../migrations/002-editions';

export type Milestone = 'starters-begun' | 'starters-done' | 'starters-unadopted';

export type { View };

declare module '../../storage/database' {
  interface Tables {
    /** What lists and search need, worked out from the choices and the rendition in `score_contents`. */
    scores: {
      id: string;
      title: string;
      composer: string;
      arranger: string | null;
      category: Category;
      difficulty: number;
      licence: string;
      source: string | null;
      page_count: number;
      duration_sec: number;
      base_bpm: number;
      time_signature: string;
      cover_url: string;
      published_at: string;
      is_vip: number;
      print_page_count: number | null;
      opus: string | null;
      music_key: string | null;
      /** Separated by commas. */
      tags: string | null;
      set_name: string | null;
      set_position: number | null;
      typesetter: string | null;
      source_url: string | null;
      popularity: number | null;
      note: string | null;
      keywords: string | null;
      withdrawn_at: string | null;
      revision: number;
    };
    /** `choices` is JSON, and so is `edition`, which holds a `Rendition`. */
    score_contents: { score_id: string; engraver_version: number; choices: string; edition: string };
    /** The music and its places on the pages as gzipped JSON, with none of the details. */
    score_documents: { score_id: string; view: View; content: Uint8Array };
    /** What a score is recognised by when it is sent again. */
    score_keys: { kind: 'ref' | 'content' | 'origin'; value: string; score_id: string };
    /** Each score's latest change, a purge included, numbered in the order of their commits. */
    score_changes: { score_id: string; revision: number };
    /** `is_sample` marks covers and previews. A file that the score no longer uses has `retired_at`. */
    score_media: { score_id: string; name: string; is_sample: number; retired_at: string | null };
    /** Media that may be stored while no score has them: about to be written, or no longer used. */
    loose_media: { name: string };
    /** The starter files that this catalogue has been given, each with a hash of it and its details. */
    starters: { ref: string; hash: string };
    milestones: { name: Milestone };
  }
}

export const catalogueData: SubjectData = {
  migrations: { '001-catalogue': firstMigration, '002-editions': editionsMigration },
  mediaColumns: [{ table: 'score_media', column: 'name' }],
};
