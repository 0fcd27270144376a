import type { Endpoint } from '@traffic-law/api/client';
import { STAFF_API } from '@traffic-law/api/staff';
import type { DataProvider, GetListParams, Identifier } from 'react-admin';
import { z } from 'zod';
import { staffApi } from './staffApi.ts';

/** The server has checked the reply against the resource's own schema. */
function send<Reply>(method: Endpoint['method'], path: string, input: object): Promise<Reply> {
  const endpoint = { method, path: `${STAFF_API}/${path}`, request: z.unknown(), reply: z.custom<Reply>() };
  return staffApi.call(endpoint, input);
}

const one = <Reply>(method: Endpoint['method'], resource: string, id: Identifier, data?: object) =>
  send<Reply>(method, `${resource}/:id`, { ...data, id });

const listQuery = ({ pagination, sort, filter }: GetListParams) => ({
  ...filter,
  ...pagination,
  sort: sort?.field,
  order: sort?.order.toLowerCase(),
});

/** REST under `/admin/api/<resource>`; a route answers with the record itself, or a list with `{ data, total }`. */
export const dataProvider: DataProvider = {
  getList: (resource, params) => send('GET', resource, listQuery(params)),
  getManyReference: (resource, params) =>
    send('GET', resource, { ...listQuery(params), [params.target]: params.id }),
  getOne: async (resource, { id }) => ({ data: await one('GET', resource, id) }),
  getMany: async (resource, { ids }) => ({
    data: await Promise.all(ids.map((id) => one<never>('GET', resource, id))),
  }),
  create: async (resource, { data }) => ({ data: await send('POST', resource, data) }),
  update: async (resource, { id, data }) => ({ data: await one('PUT', resource, id, data) }),
  delete: async (resource, { id }) => ({ data: await one('DELETE', resource, id) }),
  async updateMany(resource, { ids, data }) {
    for (const id of ids) await one('PUT', resource, id, data);
    return { data: ids };
  },
  async deleteMany(resource, { ids }) {
    for (const id of ids) await one('DELETE', resource, id);
    return { data: ids };
  },
};
