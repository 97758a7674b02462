import { generatedApi } from '../../api/generated';

/** The `listQuizCards` argument of the whole library, which is always subscribed. */
export const ALL_CARDS = {};

export const quizApi = generatedApi.enhanceEndpoints({
  endpoints: {
    listQuizCards: { providesTags: ['QuizCards'] },
    removeQuizCard: { invalidatesTags: ['QuizCards'] },
  },
});
