import { relayApi } from './relayApi';

export const accountsApi = relayApi.injectEndpoints({
  endpoints: (build) => ({
    challenge: build.mutation({ query: () => ({ url: '/auth/challenge', body: {} }) }),
    signUp: build.mutation({ query: (body) => ({ url: '/auth/signup', body }) }),
    signIn: build.mutation({ query: (body) => ({ url: '/auth/login', body }) }),
    signOut: build.mutation({ query: () => ({ url: '/auth/logout', body: {} }) }),
  }),
}).endpoints;
