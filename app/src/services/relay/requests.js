import { relayApi } from './relayApi';

export const requestsApi = relayApi.injectEndpoints({
  endpoints: (build) => ({
    // A mutation, because a request is never served from a cache.
    fetchRequest: build.mutation({ query: (id) => ({ url: `/requests/${id}`, method: 'GET' }) }),
    respond: build.mutation({
      query: ({ requestId, signedPayload, signature }) => ({
        url: `/requests/${requestId}/response`,
        body: { signedPayload, signature },
      }),
    }),
  }),
}).endpoints;
