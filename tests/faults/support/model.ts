import assert from 'node:assert';

/** What the user has been told about one workout, and can therefore expect. */
class ExpectedWorkout {
    /** After the last sync: `required`, `forbidden`, or `optional` if a fault hid the outcome. */
    presence = 'optional';
    /** `null` until a save is confirmed. */
    durationSec = null;
    /** For each phone, its last confirmed title and the unconfirmed ones after it. */
    titlesByPhone = new Map();
    hasConfirmedTitle = false;
    isDeletionRequested = false;
    phonesThatListed = new Set();
    phonesThatRemoved = new Set();

    /** `userId` is `null` for a watch workout that no account has claimed. */
    constructor(userId) {
        this.userId = userId;
        /** The accounts whose claim a fault interrupted. */
        this.claimantIds = new Set();
    }

    requirePresence() {
        if (!this.isDeletionRequested) this.presence = 'required';
    }

    confirmSave(phone) {
        this.requirePresence();
        if (!this.isDeletionRequested) this.phonesThatListed.add(phone);
    }

    requestTitle(phone, title) {
        this.titlesByPhone.set(phone, [...(this.titlesByPhone.get(phone) ?? []), title]);
    }

    confirmTitle(phone, title) {
        this.titlesByPhone.set(phone, [title]);
        this.hasConfirmedTitle = true;
    }

    requestDeletion() {
        this.isDeletionRequested = true;
        if (this.presence === 'required') this.presence = 'optional';
    }

    confirmDeletion(phone) {
        this.presence = 'forbidden';
        this.phonesThatRemoved.add(phone);
    }
}

export class Model {
    workoutsById = new Map();
    editCount = 0;

    /** Idempotent. */
    addWorkout(id, userId) {
        if (!this.workoutsById.has(id)) this.workoutsById.set(id, new ExpectedWorkout(userId));
        return this.getWorkout(id);
    }

    getWorkout(id) {
        assert(this.workoutsById.has(id), `Duplicated: workoutId ${id} was never recorded`);
        return this.workoutsById.get(id);
    }

    /** The invariants that hold after every step, whatever is still unsynced. */
    assertPhoneState(phone) {
        const { userId } = phone.session;
        const ids = phone.listWorkouts().map(({ id }) => id);
        assert(new Set(ids).size === ids.length, `Duplicated: the list has ids ${ids}`);

        for (const id of ids) {
            const expected = this.getWorkout(id);
            if (expected.claimantIds.has(userId)) expected.userId ??= userId;
            assert(expected.userId === userId, `Leaked: userId ${userId} lists workoutId ${id}`);
            assert(!expected.phonesThatRemoved.has(phone), `Restored: workoutId ${id} is listed`);
            expected.phonesThatListed.add(phone);
        }
        for (const [id, expected] of this.workoutsById) {
            const wasListed = expected.userId === userId && expected.phonesThatListed.has(phone);
            if (!wasListed || ids.includes(id)) continue;
            assert(expected.isDeletionRequested, `Lost: workoutId ${id} is no longer listed`);
            expected.confirmDeletion(phone);
        }
    }

    /** `workouts` is what the server has for all accounts after the last sync. */
    assertServerState(workouts) {
        for (const [id, expected] of this.workoutsById) {
            const workout = workouts.find((candidate) => candidate.id === id);
            if (!workout) {
                assert(expected.presence !== 'required', `Lost: the server lacks workoutId ${id}`);
                continue;
            }
            const { title, durationSec } = workout;
            assert(expected.presence !== 'forbidden', `Restored: the server has workoutId ${id}`);
            assert(
                expected.durationSec === null || expected.durationSec === durationSec,
                `Lost: workoutId ${id} has durationSec ${durationSec}, expected ${expected.durationSec}`,
            );
            const expectedTitles = [...expected.titlesByPhone.values()].flat();
            assert(
                !expected.hasConfirmedTitle || expectedTitles.includes(title),
                `Lost: workoutId ${id} has title "${title}", expected one of ${expectedTitles}`,
            );
        }
    }
}
