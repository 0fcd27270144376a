import type { Collection, Doc, Field, Query, Where } from '../store/index.ts';

interface Paging<D> {
  page: number;
  perPage: number;
  sort: Field<D>;
  order: 'asc' | 'desc';
}

/** The reply to a `defineList` endpoint. */
export async function listPage<D extends Doc>(
  collection: Collection<D>,
  { page, perPage, sort, order }: Paging<NoInfer<D>>,
  where?: Where<NoInfer<D>>,
): Promise<{ data: D[]; total: number }> {
  const query = { where, sort: { [sort]: order }, limit: perPage, offset: (page - 1) * perPage } as Query<D>;
  const [data, total] = await Promise.all([collection.find(query), collection.count(where)]);
  return { data, total };
}
