import type { Bounds } from '@glimmerlane/core/model/geometry';
import type {
  Coverage,
  SearchResults,
  TrailDetail,
  TrailList,
} from '@glimmerlane/core/model/trail';
import { serverApi } from './serverApi';

export const trailQueries = serverApi.injectEndpoints({
  endpoints: build => ({
    getCoverage: build.query<Coverage, void>({
      query: () => api => api.getCoverage(),
      providesTags: ['TrailList'],
    }),
    listTrails: build.query<TrailList, Bounds>({
      query: bounds => api => api.listTrails(bounds),
      providesTags: ['TrailList'],
    }),
    searchByName: build.query<SearchResults, string>({
      query: text => api => api.searchByName(text),
    }),
    getTrail: build.query<TrailDetail, string>({
      query: trailId => api => api.getTrail(trailId),
      providesTags: (_trail, _error, id) => [{ type: 'Trail', id }],
    }),
  }),
});

export const {
  useGetCoverageQuery,
  useListTrailsQuery,
  useSearchByNameQuery,
  useGetTrailQuery,
  useLazyGetTrailQuery,
} = trailQueries;
