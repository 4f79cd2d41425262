import { contentReportSchema } from '@/domain/schema';

import {
    addFollow,
    addWorkout,
    getFollowPath,
    readCollection,
    recordComment,
    recordReaction,
} from './community-environment';
import { createUser, firestore, readDocument } from './handler-environment';

let caller;
let author;

beforeEach(() => {
    caller = createUser();
    author = createUser();
});

describe('blockUser', () => {
    const blockAuthor = () => caller.callFunction('blockUser', { userId: author.userId });
    const readBlocks = () => readCollection(`users/${caller.userId}/blockedUsers`);

    test('ends the follows in both directions', async () => {
        await addFollow(author, caller, 'accepted');
        await addFollow(caller, author, 'pending');

        await blockAuthor();

        expect(await readDocument(getFollowPath(author, caller))).toBeNull();
        expect(await readDocument(getFollowPath(caller, author))).toBeNull();
    });

    test.each([
        ['comments', recordComment],
        ['reactions', recordReaction],
    ])(
        "deletes only that user's %s on the caller's workouts",
        async (collectionId, recordInteraction) => {
            const workoutId = await addWorkout(caller);
            await recordInteraction(author, workoutId);
            await recordInteraction(caller, workoutId);

            await blockAuthor();

            const interactions = await readCollection(`workouts/${workoutId}/${collectionId}`);
            expect(interactions).toMatchObject([{ userId: caller.userId }]);
        },
    );

    test("keeps that user's comments on a third user's workout", async () => {
        const workoutId = await addWorkout(createUser());
        await recordComment(author, workoutId);

        await blockAuthor();

        expect(await readCollection(`workouts/${workoutId}/comments`)).toHaveLength(1);
    });

    test('keeps the first block when it is repeated', async () => {
        await blockAuthor();
        caller.setTime('2027-01-05T12:00Z');

        await blockAuthor();

        expect(await readBlocks()).toMatchObject([
            { userId: author.userId, createdAt: Date.parse('2027-01-04T12:00Z') },
        ]);
    });

    test("refuses the caller's own id", async () => {
        const request = caller.callFunction('blockUser', { userId: caller.userId });

        await expect(request).rejects.toMatchObject({ code: 'invalid-argument' });
    });

    test('is reverted by unblockUser, which can be repeated', async () => {
        await blockAuthor();

        await caller.callFunction('unblockUser', { userId: author.userId });
        await caller.callFunction('unblockUser', { userId: author.userId });

        expect(await readBlocks()).toEqual([]);
    });

    test('cannot be reverted by the blocked user', async () => {
        await blockAuthor();

        await author.callFunction('unblockUser', { userId: caller.userId });

        expect(await readBlocks()).toHaveLength(1);
    });
});

describe('reportContent', () => {
    let workoutId;

    const readReport = () => readDocument(`contentReports/${caller.userId}_report-1`);
    const updateWorkout = (fields) => firestore.doc(`workouts/${workoutId}`).update(fields);
    const sendReport = (type, { userId = author.userId, reason = 'spam' } = {}) =>
        caller.callFunction('reportContent', {
            reportId: 'report-1',
            target: { type, userId, workoutId, commentId: author.userId },
            reason,
        });

    beforeEach(async () => {
        await firestore.doc(`users/${author.userId}`).set({ displayName: 'Test Athlete' });
        workoutId = await addWorkout(author, { title: 'Hills', notes: 'Windy' });
        await recordComment(author, workoutId);
        await addFollow(caller, author, 'accepted');
    });

    test.each([
        ['user', 'Test Athlete'],
        ['workout', 'Hills\nWindy'],
        ['comment', 'Well run'],
    ])('stores a copy of the text of a %s', async (type, text) => {
        await sendReport(type);

        expect(contentReportSchema.parse(await readReport())).toMatchObject({
            reporterId: caller.userId,
            target: { type, userId: author.userId },
            reason: 'spam',
            status: 'open',
            text,
        });
    });

    test("copies a comment on the caller's private workout", async () => {
        workoutId = await addWorkout(caller, { visibility: 'private' });
        await recordComment(author, workoutId);

        await sendReport('comment');

        expect(await readReport()).toMatchObject({ text: 'Well run' });
    });

    test('keeps the first copy when it is repeated', async () => {
        await sendReport('workout');
        await updateWorkout({ notes: '' });

        await sendReport('workout');

        expect(await readReport()).toMatchObject({ text: 'Hills\nWindy' });
    });

    describe.each(['workout', 'comment'])('reports the author instead of the %s', (type) => {
        test.each([
            ['the workout is private', () => updateWorkout({ visibility: 'private' })],
            ['the workout is deleted', () => author.callFunction('deleteWorkout', { workoutId })],
            ['the follow is pending', () => addFollow(caller, author, 'pending')],
            [
                'the caller is blocked',
                () => author.callFunction('blockUser', { userId: caller.userId }),
            ],
        ])('if %s', async (_, revokeAccess) => {
            await revokeAccess();

            await sendReport(type);

            expect(await readReport()).toMatchObject({
                target: { type: 'user' },
                text: 'Test Athlete',
            });
        });
    });

    test.each(['workout', 'comment'])('does not attribute a %s to another user', async (type) => {
        await sendReport(type, { userId: 'absent' });

        expect(await readReport()).toBeNull();
    });

    test('refuses an unknown reason', async () => {
        const request = sendReport('user', { reason: 'unknown' });

        await expect(request).rejects.toMatchObject({ code: 'invalid-argument' });
    });
});
