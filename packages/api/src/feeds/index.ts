export * from './border.ts';
export * from './cameras.ts';
export * from './staffEndpoints.ts';
