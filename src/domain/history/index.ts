export * from './overview';
export * from './personal-bests';
export * from './totals';
export * from './weeks';
