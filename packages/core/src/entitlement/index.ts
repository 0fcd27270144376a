export * from './clock.ts';
export * from './entitlement.ts';
export * from './plans.ts';
export * from './subscription.ts';
