/** Unless it agrees, a browser may clear the site's data when it is short of space. Plain HTTP has no `storage`. */
export const askToPersist = (): void => void navigator.storage?.persist().catch(() => undefined);
