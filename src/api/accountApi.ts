import type { RootState } from '../store/types';
import { type Account, generatedApi } from './generated';

export const accountApi = generatedApi.enhanceEndpoints({
  endpoints: {
    getAccount: { providesTags: ['Account'] },
    updateAccount: { invalidatesTags: account => (account ? ['Account'] : []) },
  },
});

const selectAccountQuery = accountApi.endpoints.getAccount.select();

export function selectAccount(state: RootState): Account | undefined {
  return selectAccountQuery(state).data;
}
