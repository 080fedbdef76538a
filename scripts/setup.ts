/** Prepares a checkout for a phone build: the launcher has installed the packages, and this makes the assets. */
import { buildAssets } from './build';

void buildAssets();
