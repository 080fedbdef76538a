/** Prepares a checkout for a phone build: the launcher has installed the packages, and this makes the samples. */
import { buildSamples } from './build';

void buildSamples();
