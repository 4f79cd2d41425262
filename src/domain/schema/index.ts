export * from './coach-note';
export * from './community';
export * from './entitlement';
export * from './plan';
export * from './plan-records';
export * from './remote';
export * from './user';
export * from './workout';
