export * from './remote';
export * from './user';
export * from './workout';
export * from './plan';
