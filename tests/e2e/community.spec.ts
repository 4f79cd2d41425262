import { randomUUID } from 'node:crypto';

import { expect, test } from '../support/browser';
import {
    acceptFollowRequest,
    clickButton,
    finishRecording,
    requestFollow,
    runAndStop,
    sendComment,
    shareOpenWorkout,
    signUp,
    startRecording,
} from '../support/browser-steps';

test('a follower sees and comments on a shared workout until they are removed', async ({
    page: author,
    openSecondDevice,
}) => {
    test.slow();
    const authorName = `Author ${randomUUID().slice(0, 8)}`;
    const follower = await openSecondDevice();
    await signUp(author, authorName);
    await startRecording(author);
    await runAndStop(author, { speedMps: 3, durationSec: 900 });
    await finishRecording(author);
    await shareOpenWorkout(author);
    await clickButton(author, 'Back');

    await signUp(follower, 'Test Follower');
    await requestFollow(follower, authorName);
    await acceptFollowRequest(author);
    await sendComment(follower, 'Well run!');

    await clickButton(author, 'Back');
    await clickButton(author, /commented on your workout/);
    await expect(author.getByText('Well run!')).toBeVisible();
    await clickButton(author, /^Test Follower/);
    await clickButton(author, 'Remove');
    await clickButton(author, 'Remove follower');

    await expect(follower.getByText('Workout unavailable')).toBeVisible();
});
