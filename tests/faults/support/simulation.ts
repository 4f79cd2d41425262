import assert from 'node:assert';
import { randomUUID } from 'node:crypto';

import { createProfile } from '@/crud/profile';
import { loadTrack } from '@/crud/workout';

import { TEST_PASSWORD } from '../../../dev/test-logins';
import * as actions from './actions';
import { Model } from './model';
import { Phone } from './phone';

export const PHONE_COUNT = 2;
const ACCOUNT_COUNT = 2;
const ACTIONS_BY_NAME = new Map(Object.entries(actions));

function sortById(workouts) {
    return [...workouts].sort((first, second) => (first.id < second.id ? -1 : 1));
}

/** One sequence: two accounts on two phones, each of which has a watch. */
export class Simulation {
    model = new Model();
    accounts = [];

    constructor({ server, createRuntime }) {
        this.server = server;
        this.createRuntime = createRuntime;
        this.phones = Array.from({ length: PHONE_COUNT }, () => new Phone(createRuntime));
    }

    /** Both phones end up signed in to the last account. */
    async createAccounts() {
        const [phone, secondPhone] = this.phones;
        while (this.accounts.length < ACCOUNT_COUNT) {
            const email = `${randomUUID()}@example.com`;
            await phone.runtime.signOut();
            await phone.runtime.auth.signUpWithEmail(email, TEST_PASSWORD);
            await this.server.waitUntil(() => assert(phone.session));
            createProfile(phone.session, { displayName: 'Test Athlete', units: 'km' });
            await this.waitUntilSynced(phone);
            this.accounts.push({ email, userId: phone.session.userId });
        }
        await this.openAccount(secondPhone, this.accounts.at(-1));
    }

    /** `fault` can occur in the action, or in a write that a delivered message causes. */
    async runStep({ action, phoneIndex, index, fault, messageIndexes }) {
        const phone = this.phones[phoneIndex];
        const runAction = ACTIONS_BY_NAME.get(phone.session ? action : 'switchAccount');
        phone.keyValue.setFault(fault);
        try {
            await runAction({ ...this, phone, index });
        } catch (error) {
            if (!phone.keyValue.hasFaultOccurred) throw error;
        }
        await this.server.deliverMessages(messageIndexes);

        phone.keyValue.setFault(null);
        if (phone.keyValue.isTerminated) await phone.restartProcess();
        this.assertPhoneStates();
    }

    /** Ends all faults, syncs, and compares the model, the server and each phone. */
    async assertConvergence() {
        for (const phone of this.phones) {
            for (const account of this.accounts) await this.uploadAccount(phone, account);
        }

        const newPhone = new Phone(this.createRuntime);
        this.phones.push(newPhone);
        const serverWorkouts = [];
        for (const account of this.accounts) {
            for (const phone of this.phones) await this.openAccount(phone, account);
            await this.server.waitUntil(() => {
                const expectedWorkouts = sortById(newPhone.listWorkouts());
                for (const phone of this.phones) {
                    expect(sortById(phone.listWorkouts())).toEqual(expectedWorkouts);
                }
            });
            this.assertPhoneStates();
            await this.assertTracksLoad(newPhone);
            serverWorkouts.push(...newPhone.listWorkouts());
        }
        this.model.assertServerState(serverWorkouts);
        for (const { services } of this.phones) {
            expect([...services.watch.unacknowledgedWorkouts.keys()]).toEqual([]);
        }
    }

    async endProcesses() {
        for (const phone of this.phones) await phone.endProcess();
    }

    assertPhoneStates() {
        for (const phone of this.phones) {
            if (phone.session) this.model.assertPhoneState(phone);
        }
    }

    async assertTracksLoad(phone) {
        const downloads = phone.listWorkouts().map(({ id }) => loadTrack(phone.session, id));
        await Promise.all([...downloads, this.server.deliverAllMessages()]);
    }

    /** Saves the account's recording and watch workouts, and empties its outbox. */
    async uploadAccount(phone, account) {
        const context = { ...this, phone, index: 0 };
        await this.openAccount(phone, account);
        phone.services.watch.dropsAcknowledgements = false;
        phone.services.watch.resendWorkouts();
        await this.server.deliverAllMessages();
        phone.unclaimedWorkouts.forEach(() => actions.claimWorkout(context));
        if (phone.recording) await actions.extendRecording(context);
        if (phone.recording) await actions.finishRecording(context);
        await this.waitUntilSynced(phone);
        this.assertPhoneStates();
    }

    async openAccount(phone, account) {
        if (phone.session?.userId === account.userId) phone.setOnline(true);
        else await phone.switchAccount(account);
        await this.waitUntilSynced(phone);
    }

    waitUntilSynced(phone) {
        return this.server.waitUntil(() =>
            expect(phone.session.syncStore.getState()).toMatchObject({
                profileStatus: 'loaded',
                hasLoadedWorkouts: true,
                hasLoadedPlans: true,
                pendingCount: 0,
                refusedEntries: [],
            }),
        );
    }
}
