import { generatedApi } from '../../api/generated';

export const plansApi = generatedApi.enhanceEndpoints({
  endpoints: {
    submitPurchase: {
      invalidatesTags: account => (account ? ['Account'] : []),
    },
  },
});
