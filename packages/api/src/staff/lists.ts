import { z } from 'zod';
import { defineEndpoint } from '../client/index.ts';

/** Every staff route lies under this path. */
export const STAFF_API = '/admin/api';

const MAX_PER_PAGE = 1000;

const paging = {
  page: z.coerce.number<number>().int().min(1).max(100_000).default(1),
  perPage: z.coerce.number<number>().int().min(1).max(MAX_PER_PAGE).default(25),
  order: z.enum(['asc', 'desc']).default('desc'),
};

export const byIdSchema = z.object({ id: z.string().min(1).max(200) });

interface ListOptions<Row, Sort, Filters> {
  row: Row;
  /** Indexed fields; the first is the default, and stands in for any other that the console asks for. */
  sortable: readonly [Sort, ...Sort[]];
  filters: Filters;
}

/** `GET /admin/api/<resource>`, as the console's data provider calls it. */
export const defineList = <Row extends z.ZodType, const Sort extends string, Filters extends z.ZodRawShape>(
  resource: string,
  { row, sortable, filters }: ListOptions<Row, Sort, Filters>,
) =>
  defineEndpoint({
    method: 'GET',
    path: `${STAFF_API}/${resource}`,
    request: z.object({
      ...paging,
      sort: z
        .enum(sortable)
        .default(sortable[0] as never)
        .catch(sortable[0] as never),
      ...filters,
    }),
    reply: z.object({ data: z.array(row), total: z.int() }),
  });
