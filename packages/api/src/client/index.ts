export * from './apiError.ts';
export * from './createApi.ts';
export * from './endpoint.ts';
