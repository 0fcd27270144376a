import { createApi } from '@traffic-law/api/client';
import { serverUrl } from '../platform/serverUrl';

export const api = createApi(serverUrl);
