import {
  advanceTime,
  createTestEnvironment,
  settleApp,
  startStore,
} from '../../../../jest';
import { answerCard } from '../quizSlice';
import { syncReviews } from '../reviewSync';
import { restoreSliceField } from '../../../store/cache/actions';

const UPLOAD_ROUTE = 'POST /quiz/reviews';
const SERVER_REVIEWS = ['card-1', 'card-2'].map(cardId => ({
  id: `review-${cardId}`,
  cardId,
  rating: 'good',
  reviewedAt: '2027-01-09T12:00:00Z',
}));

/** The server's log has one review per page. */
function createEnvironment(reviews = []) {
  const environment = createTestEnvironment();
  environment.api.setReply(UPLOAD_ROUTE, null);
  environment.api.setReply('GET /quiz/reviews', ({ params: { after } }) => ({
    reviews: reviews.slice(after, after + 1),
    cursor: Math.min(after + 1, reviews.length),
    hasMore: after + 1 < reviews.length,
  }));
  return environment;
}

function getUploadedBatches({ api }) {
  return api.getRequests(UPLOAD_ROUTE).map(({ body }) => body.reviews);
}

it('rebuilds progress from every page of the log on a new phone', async () => {
  const { store } = await startStore(createEnvironment(SERVER_REVIEWS));

  expect(Object.keys(store.getState().quiz.progressByCardId)).toEqual([
    'card-1',
    'card-2',
  ]);
});

it('uploads offline answers in batches of 500 once the connection returns', async () => {
  const environment = createEnvironment();
  const { store } = await startStore(environment);
  environment.services.network.setConnected(false);
  for (let index = 0; index < 501; index += 1) {
    store.dispatch(answerCard(`card-${index}`, 'good'));
  }

  environment.services.network.setConnected(true);
  await settleApp();

  expect(getUploadedBatches(environment).map(batch => batch.length)).toEqual([
    500, 1,
  ]);
});

it('uploads an unconfirmed answer with the same id after a restart', async () => {
  const environment = createEnvironment();
  environment.api.setError(UPLOAD_ROUTE, 500, 'internal_error');
  const { store } = await startStore(environment);
  const { payload: review } = store.dispatch(answerCard('card-1', 'good'));
  await advanceTime(2000);

  await startStore(environment);

  expect(getUploadedBatches(environment)).toEqual([[review], [review]]);
});

it('does not upload a confirmed answer again', async () => {
  const environment = createEnvironment();
  const { store } = await startStore(environment);
  store.dispatch(answerCard('card-1', 'good'));
  await settleApp();

  store.dispatch(syncReviews());
  await settleApp();

  expect(getUploadedBatches(environment)).toHaveLength(1);
});

it('reads the log again when stored progress has been discarded', async () => {
  const { store } = await startStore(createEnvironment(SERVER_REVIEWS));
  store.dispatch(
    restoreSliceField({ slice: 'quiz', field: 'progressByCardId', value: {} }),
  );

  store.dispatch(syncReviews());
  await settleApp();

  expect(Object.keys(store.getState().quiz.progressByCardId)).toEqual([
    'card-1',
    'card-2',
  ]);
});
