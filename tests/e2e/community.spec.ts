import { expect, test } from '../support/browser';
import {
    clickButton,
    finishRecording,
    runAndStop,
    sendComment,
    shareOpenWorkout,
    signUpWithFollower,
    startRecording,
} from '../support/browser-steps';

test('a follower sees and comments on a shared workout until they are removed', async ({
    page: author,
    openSecondDevice,
}) => {
    test.slow();
    const follower = await openSecondDevice();
    await signUpWithFollower(author, follower);
    await startRecording(author);
    await runAndStop(author, { speedMps: 3, durationSec: 900 });
    await finishRecording(author);
    await shareOpenWorkout(author);
    await clickButton(author, 'Back');

    await sendComment(follower, 'Well run!');

    await clickButton(author, 'Notifications, unread');
    await clickButton(author, /commented on your workout/);
    await expect(author.getByText('Well run!')).toBeVisible();
    await clickButton(author, /^Test Follower/);
    await clickButton(author, 'Remove');
    await clickButton(author, 'Remove follower');

    await expect(follower.getByText('Workout unavailable')).toBeVisible();
});
