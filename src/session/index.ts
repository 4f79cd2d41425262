export type { AccountSession } from './account-session';
export { type AppDependencies, type AppRuntime, createAppRuntime } from './app-runtime';
