import { api } from './api.generated';
import type { FeedPage, PartnerPage } from './api.generated';

/** Whose workouts a feed shows: a crew's or an accepted partner's. */
export interface FeedSource {
  collection: 'crews' | 'partners';
  id: string;
}

const OFFSET_PAGING = {
  initialPageParam: 0,
  getNextPageParam: (lastPage: { nextOffset: number | null }) => lastPage.nextOffset,
};

/** The generator writes no infinite queries, so these wrap the paged routes in its types. */
export const { usePartnerPagesInfiniteQuery, useFeedPagesInfiniteQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    partnerPages: build.infiniteQuery<PartnerPage, { km: number }, number>({
      infiniteQueryOptions: OFFSET_PAGING,
      query: ({ queryArg, pageParam }) => ({
        url: '/partners',
        params: { km: queryArg.km, offset: pageParam },
      }),
      providesTags: ['partners'],
    }),
    feedPages: build.infiniteQuery<FeedPage, FeedSource, number>({
      infiniteQueryOptions: OFFSET_PAGING,
      query: ({ queryArg, pageParam }) => ({
        url: `/${queryArg.collection}/${encodeURIComponent(queryArg.id)}/workouts`,
        params: { offset: pageParam },
      }),
      providesTags: ['feed'],
    }),
  }),
});
