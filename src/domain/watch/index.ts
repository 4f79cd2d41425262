export * from './acknowledgement';
export * from './context';
export * from './verse-audio';
export * from './version';
export * from './workout-file';
