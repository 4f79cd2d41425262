import { notificationSchema } from '@/domain/schema';

import {
    addWorkout,
    deliverEvent,
    readCollection,
    readNotifications,
    recordComment,
    recordReaction,
    writeWithTrigger,
} from './community-environment';
import { createUser, readDocument } from './handler-environment';

let owner;
let author;
let workoutId;

const readWorkout = () => readDocument(`workouts/${workoutId}`);
const deleteWorkout = () =>
    writeWithTrigger(`workouts/${workoutId}`, () =>
        owner.callFunction('deleteWorkout', { workoutId }),
    );

beforeEach(async () => {
    owner = createUser();
    author = createUser();
    workoutId = await addWorkout(owner);
});

describe.each([
    ['reaction', 'reactionCount', recordReaction],
    ['comment', 'commentCount', recordComment],
])('a %s', (type, countField, recordInteraction) => {
    async function addInteraction(user) {
        const event = await recordInteraction(user, workoutId);
        await deliverEvent(event);
        return event;
    }
    const deleteInteraction = (event) =>
        writeWithTrigger(event.data.after.ref.path, (ref) => ref.delete());

    test('notifies the owner', async () => {
        await addInteraction(author);

        const [notification] = await readNotifications(owner);
        expect(notificationSchema.parse(notification)).toMatchObject({
            type,
            workoutId,
            actorId: author.userId,
            isRead: false,
        });
    });

    test('by the owner counts without a notification', async () => {
        await addInteraction(owner);

        expect(await readWorkout()).toMatchObject({ [countField]: 1 });
        expect(await readNotifications(owner)).toEqual([]);
    });

    test("advances the workout's updatedAt", async () => {
        await addInteraction(owner);
        const { updatedAt } = await readWorkout();

        await addInteraction(author);

        expect((await readWorkout()).updatedAt.toMillis()).toBeGreaterThan(updatedAt.toMillis());
    });

    test('counts and notifies once when its event is delivered twice', async () => {
        const event = await addInteraction(author);

        await deliverEvent(event);

        expect(await readWorkout()).toMatchObject({ [countField]: 1 });
        expect(await readNotifications(owner)).toHaveLength(1);
    });

    test('leaves no count or notification after its deletion', async () => {
        await deleteInteraction(await addInteraction(author));

        expect(await readWorkout()).toMatchObject({ [countField]: 0 });
        expect(await readNotifications(owner)).toEqual([]);
    });

    test('leaves no count or notification when its events arrive in reverse order', async () => {
        const creationEvent = await recordInteraction(author, workoutId);
        await deleteInteraction(creationEvent);

        await deliverEvent(creationEvent);

        expect(await readWorkout()).toMatchObject({ [countField]: 0 });
        expect(await readNotifications(owner)).toEqual([]);
    });

    test('is deleted with the workout, as is its notification', async () => {
        const event = await addInteraction(author);

        await deleteWorkout();

        expect(await readDocument(event.data.after.ref.path)).toBeNull();
        expect(await readNotifications(owner)).toEqual([]);
    });

    test('writes nothing when its event arrives after the deletion of the workout', async () => {
        const event = await recordInteraction(author, workoutId);
        await deleteWorkout();

        await deliverEvent(event);

        expect(await readWorkout()).toBeNull();
        expect(await readNotifications(owner)).toEqual([]);
    });
});

test('counts and notifies 5 comments when five users comment concurrently', async () => {
    const authors = Array.from({ length: 5 }, createUser);

    await Promise.all(authors.map((user) => recordComment(user, workoutId).then(deliverEvent)));

    expect(await readWorkout()).toMatchObject({ commentCount: 5 });
    expect(await readNotifications(owner)).toHaveLength(5);
});

describe('deleteComment', () => {
    const deleteCommentAs = (user) =>
        user.callFunction('deleteComment', { workoutId, commentId: author.userId });
    const readComments = () => readCollection(`workouts/${workoutId}/comments`);

    beforeEach(() => recordComment(author, workoutId));

    test("deletes another user's comment for the owner of the workout", async () => {
        await deleteCommentAs(owner);

        expect(await readComments()).toEqual([]);
    });

    test('refuses any other caller', async () => {
        const request = deleteCommentAs(createUser());

        await expect(request).rejects.toMatchObject({ code: 'permission-denied' });
        expect(await readComments()).toHaveLength(1);
    });

    test('succeeds when it is repeated', async () => {
        await deleteCommentAs(owner);

        await expect(deleteCommentAs(owner)).resolves.toBeUndefined();
    });

    test('succeeds after the deletion of the workout', async () => {
        await deleteWorkout();

        await expect(deleteCommentAs(owner)).resolves.toBeUndefined();
    });
});
