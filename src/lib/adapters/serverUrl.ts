/** Set at build time. The default reaches `npm start` from a simulator on the same computer. */
export const SERVER_URL: string = (process.env.EXPO_PUBLIC_SERVER_URL ?? 'http://localhost:8080').replace(/\/+$/, '');
