import type { Membership, OwnScores, ServerContext } from '../contracts';
import type { MediaStore } from '../storage/mediaStore';
import type { Catalogue } from './catalogue';
import type { Publisher } from './publishing/publisher';

export interface CatalogueContext extends ServerContext {
  membership: Membership;
  ownScores: OwnScores;
  media: MediaStore;
  catalogue: Catalogue;
  publisher: Publisher;
}
