export * from './user';
export * from './workout';
