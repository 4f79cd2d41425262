export type { DeletionOutcome, SignInMethod } from './account-deletion';
export type { AccountSession } from './account-session';
export {
    type AppDependencies,
    type AppRuntime,
    type AppState,
    createAppRuntime,
} from './app-runtime';
