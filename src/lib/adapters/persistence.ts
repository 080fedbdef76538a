/** A phone never clears an app's documents by itself. */
export const askToPersist = (): void => undefined;
