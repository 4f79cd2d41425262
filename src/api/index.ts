export { AccountApi } from './account-api';
export { ApiError, type ApiErrorCode } from './api-error';
export { type AuthApi, AuthClient, type AuthUser } from './auth';
export { FirebaseClient, type FirebaseSettings } from './firebase-client';
export * from './profile';
export type { ChangeObserver } from './watch-changes';
export type { DocumentObserver } from './watch-document';
export * from './workouts';
