import { v4 } from 'uuid';

/** A browser offers its own `randomUUID` only over HTTPS and on localhost. */
export const newId = (): string => v4();
