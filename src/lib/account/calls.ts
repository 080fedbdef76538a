import type { ApiClient } from '../api/client';
import { deliverySchema, profileSchema, signedInSchema } from './schema';

const noAnswer = () => undefined;

export const accountCalls = ({ request }: ApiClient) => ({
  sendCode: (email: string) =>
    request({ method: 'POST', path: '/auth/code', body: { email }, token: null, parse: deliverySchema.parse }),
  signIn(email: string, code: string, knownUserIds: string[]) {
    const body = { email, code, knownUserIds };
    return request({
      method: 'POST',
      path: '/auth/signin',
      body,
      token: null,
      setsClock: true,
      parse: signedInSchema.parse,
    });
  },
  signOut: (token: string) => request({ method: 'POST', path: '/auth/signout', token, parse: noAnswer }),
  signOutEverywhere: (token: string) => request({ method: 'POST', path: '/auth/signout-all', token, parse: noAnswer }),
  health: () => request({ path: '/health', token: null, setsClock: true, parse: noAnswer }),
  profile: (token: string) => request({ path: '/me', token, setsClock: true, parse: profileSchema.parse }),
  deleteAccount: (token: string) => request({ method: 'DELETE', path: '/me', token, parse: noAnswer }),
});
