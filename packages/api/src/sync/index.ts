export * from './endpoints.ts';
export * from './serverTransport.ts';
