import { AppError } from '@/domain/errors';
import { createRecordListStore } from './recordListStore';

const RECORDS = [300, 200, 100].map((startedAtMs) => ({ startedAtMs }));

function createList() {
  const loadRecords = jest.fn(async ({ beforeMs = Infinity, maxCount }) =>
    RECORDS.filter((each) => each.startedAtMs < beforeMs).slice(0, maxCount),
  );
  const store = createRecordListStore(loadRecords, { maxCount: 2 });
  return { store, loadRecords, loadNextPage: store.getState().loadNextPage };
}

test('each page continues after the last record', async () => {
  const { store, loadNextPage } = createList();

  await loadNextPage();
  await loadNextPage();

  expect(store.getState().records).toEqual(RECORDS);
});

test('nothing is requested after a short page', async () => {
  const { loadRecords, loadNextPage } = createList();
  await loadNextPage();
  await loadNextPage();

  await loadNextPage();

  expect(loadRecords).toHaveBeenCalledTimes(2);
});

test('concurrent requests load one page', async () => {
  const { store, loadNextPage } = createList();

  await Promise.all([loadNextPage(), loadNextPage()]);

  expect(store.getState().records).toHaveLength(2);
});

test('a failed page keeps the earlier records', async () => {
  const { store, loadRecords, loadNextPage } = createList();
  await loadNextPage();
  loadRecords.mockRejectedValueOnce(new AppError({ reason: 'network' }));

  await loadNextPage();

  expect(store.getState()).toMatchObject({
    records: RECORDS.slice(0, 2),
    error: { reason: 'network' },
    hasNextPage: true,
  });
});
