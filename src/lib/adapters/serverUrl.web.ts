/** The browser build is served by the catalogue server. */
export const SERVER_URL: string = window.location.origin;
