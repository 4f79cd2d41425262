import type { CollectionReference, Firestore, Transaction } from 'firebase-admin/firestore';
import type { z } from 'zod';

import {
    type Plan,
    planSchema,
    type PlanWorkout,
    planWorkoutSchema,
    workoutSchema,
} from '@/domain/schema';

import { addDocumentMetadata } from '../document-metadata';

const linkableWorkoutSchema = workoutSchema.pick({ id: true, type: true, localDate: true });

export type LinkableWorkout = z.infer<typeof linkableWorkoutSchema>;

/** One user's plan documents in one transaction, in which every read precedes the first write. */
export class PlanRepository {
    private readonly plansRef: CollectionReference;
    private readonly planWorkoutsRef: CollectionReference;

    constructor(
        private readonly firestore: Firestore,
        private readonly transaction: Transaction,
        private readonly userId: string,
    ) {
        const userRef = firestore.collection('users').doc(userId);
        this.plansRef = userRef.collection('plans');
        this.planWorkoutsRef = userRef.collection('planWorkouts');
    }

    async readPlan(planId: string): Promise<Plan | null> {
        const snapshot = await this.transaction.get(this.plansRef.doc(planId));
        return snapshot.exists ? planSchema.parse(snapshot.data()) : null;
    }

    async readActivePlan(): Promise<Plan | null> {
        const snapshot = await this.transaction.get(this.plansRef.where('status', '==', 'active'));
        return snapshot.empty ? null : planSchema.parse(snapshot.docs[0].data());
    }

    /** Omits an id that has no document. */
    async readPlanWorkouts(planWorkoutIds: string[]): Promise<PlanWorkout[]> {
        const refs = planWorkoutIds.map((id) => this.planWorkoutsRef.doc(id));
        const snapshots = await this.transaction.getAll(...refs);
        return snapshots
            .filter(({ exists }) => exists)
            .map((snapshot) => planWorkoutSchema.parse(snapshot.data()));
    }

    async queryPlanWorkouts(field: 'planId' | 'workoutId', value: string): Promise<PlanWorkout[]> {
        const { docs } = await this.transaction.get(this.planWorkoutsRef.where(field, '==', value));
        return docs.map((snapshot) => planWorkoutSchema.parse(snapshot.data()));
    }

    /** `null` if the workout is absent, invalid or another user's. */
    async readWorkout(workoutId: string): Promise<LinkableWorkout | null> {
        const snapshot = await this.transaction.get(this.firestore.doc(`workouts/${workoutId}`));
        if (snapshot.get('userId') !== this.userId) return null;
        return linkableWorkoutSchema.safeParse(snapshot.data()).data ?? null;
    }

    /** True if the server has neither the workout nor its tombstone. */
    async isUploadPending(workoutId: string): Promise<boolean> {
        const snapshots = await this.transaction.getAll(
            this.firestore.doc(`workouts/${workoutId}`),
            this.firestore.doc(`deletedWorkouts/${workoutId}`),
        );
        return snapshots.every(({ exists }) => !exists);
    }

    /** The workouts that the user started from `planWorkoutId`. */
    async queryRecordedWorkouts(planWorkoutId: string): Promise<LinkableWorkout[]> {
        const { docs } = await this.transaction.get(
            this.firestore
                .collection('workouts')
                .where('userId', '==', this.userId)
                .where('planWorkoutId', '==', planWorkoutId),
        );
        return docs.flatMap(
            (snapshot) => linkableWorkoutSchema.safeParse(snapshot.data()).data ?? [],
        );
    }

    writePlan(plan: Plan): void {
        this.transaction.set(this.plansRef.doc(plan.id), addDocumentMetadata(plan));
    }

    writePlanWorkouts(planWorkouts: PlanWorkout[]): void {
        for (const planWorkout of planWorkouts) {
            const planWorkoutRef = this.planWorkoutsRef.doc(planWorkout.id);
            this.transaction.set(planWorkoutRef, addDocumentMetadata(planWorkout));
        }
    }
}
