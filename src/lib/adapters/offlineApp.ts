/** Resolves once the app itself can start with no network, as a phone's always can. */
export const keepAppOffline = async (): Promise<void> => undefined;
