import { buildWeb } from './build';

void buildWeb().then(() => import('../server/main'));
