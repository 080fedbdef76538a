export type { Size } from '../reading/format';
