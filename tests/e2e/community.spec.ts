import { randomUUID } from 'node:crypto';

import { expect, test } from '../support/browser';
import {
    clickButton,
    clickTab,
    finishRecording,
    runAndStop,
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
    await clickButton(author, 'Visible to: Only you');
    await author.getByRole('radio', { name: 'Followers' }).click();
    await clickButton(author, 'Back');

    await signUp(follower, 'Test Follower');
    await clickTab(follower, 'Feed');
    await clickButton(follower, 'Find friends');
    await follower.getByLabel('Search by name').fill(authorName);
    await clickButton(follower, 'Follow');
    await clickButton(follower, 'Back');

    await clickButton(author, 'Notifications, unread');
    await clickButton(author, /asked to follow you/);
    await clickButton(author, 'Accept');

    await clickButton(follower, '0 comments');
    await follower.getByLabel('Add a comment').fill('Well run!');
    await clickButton(follower, 'Send comment');

    await clickButton(author, 'Back');
    await clickButton(author, /commented on your workout/);
    await expect(author.getByText('Well run!')).toBeVisible();
    await clickButton(author, /^Test Follower/);
    await clickButton(author, 'Remove');
    await clickButton(author, 'Remove follower');

    await expect(follower.getByText('Workout unavailable')).toBeVisible();
});
