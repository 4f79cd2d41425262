import { onTaskDispatched, type TaskQueueFunction } from 'firebase-functions/tasks';

import { runAccountDeletion } from '../account-deletion/delete-account';
import type { FunctionDependencies, SecretOptions } from '../dependencies';
import { runStravaUpload } from '../strava/upload-task';
import { confirmRevocation } from '../strava/webhook';
import type { Task } from './task';

/** Below the 10 minutes after which Cloud Tasks dispatches an unanswered task again. */
const TIMEOUT_SEC = 540;
/** The attempts span about 4 days. */
const RETRY_CONFIG = { maxAttempts: 100, minBackoffSeconds: 10, maxBackoffSeconds: 3600 };

export type TaskFunction = TaskQueueFunction<Task>;

export function createTaskFunction(
    dependencies: FunctionDependencies,
    secretOptions: SecretOptions,
): TaskFunction {
    const options = { ...secretOptions, timeoutSeconds: TIMEOUT_SEC, retryConfig: RETRY_CONFIG };
    return onTaskDispatched<Task>(options, ({ data: task, retryCount }) => {
        switch (task.type) {
            case 'uploadToStrava':
                return runStravaUpload(dependencies, task);
            case 'confirmStravaRevocation':
                return confirmRevocation(dependencies, task.userId);
            case 'deleteAccount':
                return runAccountDeletion(dependencies, task, retryCount);
        }
    });
}
