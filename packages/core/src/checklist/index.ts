export { addWorkingDays, routeOf, stepsFor, type Answers, type Route } from './route.ts';
export * from './schema.ts';
