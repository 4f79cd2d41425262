import { randomUUID } from 'node:crypto';

import { expect, test, updateDevSettings } from '../support/browser';
import {
    captureState,
    clickButton,
    clickTab,
    finishRecording,
    requestFollow,
    runAndStop,
    sendComment,
    shareOpenWorkout,
    signUp,
    startRecording,
} from '../support/browser-steps';

// Each text has the greatest length that its schema permits. The follower's name cannot wrap.
const AUTHOR_NAME = `Maximiliana Wolfeschlegel-Montgomery ${randomUUID().slice(0, 3)}`;
const FOLLOWER_NAME = 'Hubertwolfeschlegelsteinhausenbergerdorf';
const TITLE = 'Up before dawn for the long way round the north ridge and back along the Wharfe!';
const NOTES = 'Cold start, strong finish. '.repeat(80).slice(0, 2000);
const COMMENT = 'What a morning to be out on the ridge! '.repeat(13).slice(0, 500);

test.use({ allowedConsoleError: /status of 403|permission-denied/ });

test('longest names, title, notes and comment', async ({ page: author, openSecondDevice }) => {
    test.slow();
    const follower = await openSecondDevice();
    await signUp(author, AUTHOR_NAME);
    await signUp(follower, FOLLOWER_NAME);
    await requestFollow(follower, AUTHOR_NAME);

    await test.step('follow request', async () => {
        await clickButton(author, 'Notifications, unread');
        await captureState(author, 'long-notifications', 'asked to follow you');
        await clickButton(author, /asked to follow you/);
        await captureState(author, 'long-profile-request', /^Accept$/);
        await clickButton(author, 'Accept');
        await expect(author.getByText('Follows you')).toBeVisible();
        await author.goto('/people');
        await captureState(author, 'long-people', /^Remove$/);
        await clickButton(author, 'Remove');
        await captureState(author, 'long-remove-follower', 'Cancel');
        await author.goto('/settings');
        await captureState(author, 'long-settings', AUTHOR_NAME);
        await clickButton(author, 'Back');
    });

    await test.step('own workout', async () => {
        await startRecording(author);
        await runAndStop(author, { speedMps: 2.6, durationSec: 7500 });
        await captureState(author, 'long-record-live', 'Pace /mi');
        await clickButton(author, 'Minimize');
        await captureState(author, 'long-recording-bar', /^Today$/);
        await clickButton(author, 'Back to your run');
        await finishRecording(author);
        await shareOpenWorkout(author);
        await clickButton(author, 'How did it feel?');
        await author.getByLabel('Title').fill(TITLE);
        await author.getByLabel('Notes').fill(NOTES);
        await captureState(author, 'long-workout-editor', 'Edit workout');
        await clickButton(author, 'Save');
        await captureState(author, 'long-summary', /^Followers$/);
        await captureState(author, 'long-summary-notes', 'Add photos');
        await clickButton(author, 'More actions');
        await clickButton(author, 'Delete workout');
        await captureState(author, 'long-summary-delete', 'Cancel');
        await clickButton(author, 'Cancel');
    });

    await test.step('shared workout', async () => {
        await captureState(follower, 'long-feed', TITLE);
        await sendComment(follower, COMMENT);
        await captureState(follower, 'long-comment', FOLLOWER_NAME);
        await captureState(follower, 'long-activity', AUTHOR_NAME);
        await clickButton(follower, 'More actions');
        await captureState(follower, 'long-feed-actions', /^Block/);
    });

    await test.step('comment on a workout that is no longer shared', async () => {
        await follower.reload();
        await follower.getByLabel('Add a comment').fill('Well run!');
        await updateDevSettings(follower, { isOffline: true });
        await clickButton(follower, 'Send comment');
        await clickButton(author, 'Visible to: Followers');
        const pendingCommit = author.waitForResponse(/documents:commit/);
        await author.getByRole('radio', { name: 'Only you' }).click();
        await pendingCommit;
        await clickButton(follower, 'Back');
        await clickTab(follower, 'Feed');
        await updateDevSettings(follower, { isOffline: false });
        await captureState(follower, 'feed-refused', 'wasn’t accepted');
    });
});
