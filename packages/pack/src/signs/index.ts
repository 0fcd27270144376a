export * from './signs.ts';
