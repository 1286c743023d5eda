import { trailPackSchema } from '@glimmerlane/core/model/pack';
import type { ApiClient } from './ApiClient';
import { createHttpClient } from './httpClient';
import type { HttpClientOptions } from './httpClient';
import { uploadPhoto } from './uploadPhoto';

export function createApiClient(options: HttpClientOptions): ApiClient {
  const http = createHttpClient(options);

  async function getJson<Body>(url: string, params?: object): Promise<Body> {
    return (await http.get<Body>(url, { params })).data;
  }

  async function sendJson<Body>(
    method: 'POST' | 'PUT' | 'DELETE',
    url: string,
    data?: object,
  ): Promise<Body> {
    return (await http.request<Body>({ method, url, data })).data;
  }

  return {
    register: input => sendJson('POST', '/auth/register', input),
    logIn: input => sendJson('POST', '/auth/login', input),
    requestPasswordReset: input => sendJson('POST', '/auth/forgot-password', input),
    resetPassword: input => sendJson('POST', '/auth/reset-password', input),
    getAccount: () => getJson('/me'),
    deleteAccount: () => sendJson('DELETE', '/me'),

    getCoverage: () => getJson('/coverage'),
    listTrails: bounds => getJson('/trails', { bbox: bounds.join(',') }),
    searchByName: text => getJson('/search', { q: text }),
    getTrail: trailId => getJson(`/trails/${trailId}`, { version: 'published' }),
    getPack: async trailId => trailPackSchema.parse(await getJson(`/trails/${trailId}/pack`)),
    getGuideGreeting: guide => getJson(`/guides/${guide}/greeting`),

    listOwnedTrails: () => getJson('/me/trails'),
    getDraft: trailId => getJson(`/trails/${trailId}`, { version: 'draft' }),
    saveDraft: (trailId, input) => sendJson('PUT', `/trails/${trailId}`, input),
    generateRoute: trailId => sendJson('POST', `/trails/${trailId}/route`),
    publishTrail: trailId => sendJson('POST', `/trails/${trailId}/publish`),
    unpublishTrail: trailId => sendJson('POST', `/trails/${trailId}/unpublish`),
    archiveTrail: trailId => sendJson('DELETE', `/trails/${trailId}`),
    synthesizeLine: (trailId, guide, text) =>
      sendJson('POST', `/trails/${trailId}/speech`, { guide, text }),
    getPoster: trailId => getJson(`/trails/${trailId}/poster`),

    uploadPhoto: (input, image, token) => uploadPhoto(http, input, image, token),
    deletePhoto: photoId => sendJson('DELETE', `/photos/${photoId}`),
    listOwnPhotos: cursor => getJson('/me/photos', { cursor }),
    listTrailPhotos: (trailId, state, cursor) =>
      getJson(`/trails/${trailId}/photos`, { state, cursor }),
    reviewPhoto: (photoId, input) => sendJson('POST', `/photos/${photoId}/review`, input),

    syncFavourites: changes => sendJson('POST', '/favourites/sync', { changes }),
    listOwnVotes: () => getJson('/me/votes'),
    castVote: ({ trailId, stopId }) => sendJson('PUT', `/trails/${trailId}/vote`, { stopId }),
    setVoting: (trailId, action) => sendJson('POST', `/trails/${trailId}/voting`, { action }),
    getVoteResults: trailId => getJson(`/trails/${trailId}/votes`),

    claimTreat: (walkId, input) => sendJson('POST', `/walks/${walkId}/claim`, input),
    redeemClaim: (trailId, code) => sendJson('POST', `/trails/${trailId}/redemptions`, { code }),
  };
}
