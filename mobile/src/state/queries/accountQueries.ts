import type { Account } from '@glimmerlane/core/model/account';
import { serverApi } from './serverApi';

export const { useGetAccountQuery, useDeleteAccountMutation } = serverApi.injectEndpoints({
  endpoints: build => ({
    getAccount: build.query<Account, void>({
      query: () => api => api.getAccount(),
      providesTags: ['Account'],
    }),
    deleteAccount: build.mutation<null, void>({ query: () => api => api.deleteAccount() }),
  }),
});
