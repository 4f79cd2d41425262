export * from './personal-bests';
export * from './weeks';
