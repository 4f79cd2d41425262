import { nanoid } from 'nanoid';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { SUBSCRIPTION_PRODUCT_IDS } from '@/domain/schema';
import type { BillingService, Offer, PurchaseResult, StoreTransaction } from '@/services/billing';
import type { ClockService } from '@/services/clock';
import { ListenerSet, type Unsubscribe } from '@/services/listeners';

import { createFakeReceipt } from './functions/fake-receipt';

const MS_PER_DAY = 86_400_000;
const PERIOD_DURATIONS_MS = { year: 365 * MS_PER_DAY, month: 30 * MS_PER_DAY };
/** Covers a small difference between the clocks of the device and the emulator. */
const LAPSE_MARGIN_MS = 5000;

export const FAKE_OFFERS: Offer[] = [
    { id: SUBSCRIPTION_PRODUCT_IDS.year, period: 'year', displayPrice: '$59.99' },
    { id: SUBSCRIPTION_PRODUCT_IDS.month, period: 'month', displayPrice: '$8.99' },
];

export const purchaseOutcomeSchema = z.enum(['purchased', 'pending', 'cancelled', 'failed']);

const transactionSchema = z.object({ id: z.string(), signedTransaction: z.string() });

const subscriptionSchema = z.object({
    productId: z.string(),
    appAccountToken: z.string().optional(),
    expiresAtMs: z.number(),
    signedAtMs: z.number(),
    transaction: transactionSchema,
});

export const billingStateSchema = z.object({
    /** By `storeAccountId`. */
    subscriptions: z.record(z.string(), subscriptionSchema.optional()).default({}),
    unfinishedTransactions: z.array(transactionSchema).default([]),
    pendingOfferId: z.string().nullable().default(null),
    pendingAppAccountToken: z.string().optional(),
});

export type BillingState = z.infer<typeof billingStateSchema>;

/**
 * The app checks an expiry on `clock` and the server on the real clock, so a purchase lasts one
 * period from the later of the two, and a lapse precedes the earlier.
 */
export class FakeBilling implements BillingService {
    offers = FAKE_OFFERS;
    /** While set, `getOffers` rejects with it. */
    offersError: Error | null = null;
    /** `failed` also makes `restore` reject. */
    purchaseOutcome: z.infer<typeof purchaseOutcomeSchema> = 'purchased';
    /** The duration of `getOffers`, `purchase` and `restore`. */
    delayMs = 0;
    /** The `originalTransactionId` of each receipt, which the server assigns to one account. */
    storeAccountId = nanoid();

    private readonly listeners = new ListenerSet<[StoreTransaction]>();

    constructor(
        private readonly clock: ClockService,
        private readonly state: StoreApi<BillingState> = createStore(() =>
            billingStateSchema.parse({}),
        ),
    ) {}

    async getOffers(): Promise<Offer[]> {
        await this.waitForDelay();
        if (this.offersError) throw this.offersError;
        return this.offers;
    }

    async purchase(offerId: string, appAccountToken: string): Promise<PurchaseResult> {
        await this.waitForDelay();
        const offer = this.getOffer(offerId);
        const status = this.purchaseOutcome;
        if (status === 'failed') throw new Error('purchaseOutcome is "failed"');
        if (status === 'purchased')
            return { status, transaction: this.startPeriod(offer, appAccountToken) };
        if (status === 'pending')
            this.state.setState({
                pendingOfferId: offerId,
                pendingAppAccountToken: appAccountToken,
            });
        return { status };
    }

    async restore(): Promise<StoreTransaction[]> {
        await this.waitForDelay();
        if (this.purchaseOutcome === 'failed') throw new Error('purchaseOutcome is "failed"');
        const subscription = this.getSubscription();
        const isActive = subscription && subscription.expiresAtMs > this.clock.getWallTimeMs();
        return isActive ? [subscription.transaction] : [];
    }

    onEntitlementChange(listener: (transaction: StoreTransaction) => void): Unsubscribe {
        return this.listeners.addListener(listener);
    }

    async listUnfinishedTransactions(): Promise<StoreTransaction[]> {
        return this.state.getState().unfinishedTransactions;
    }

    async finishTransaction(transactionId: string): Promise<void> {
        this.state.setState(({ unfinishedTransactions }) => ({
            unfinishedTransactions: unfinishedTransactions.filter(({ id }) => id !== transactionId),
        }));
    }

    approvePendingPurchase(): void {
        const { pendingOfferId, pendingAppAccountToken } = this.state.getState();
        if (pendingOfferId === null) throw new Error('No purchase is pending');
        const transaction = this.startPeriod(this.getOffer(pendingOfferId), pendingAppAccountToken);
        this.listeners.notifyListeners(transaction);
    }

    /** Reports an expiry at `expiresAtMs`, which by default has just passed on both clocks. */
    lapseSubscription(
        expiresAtMs = Math.min(Date.now(), this.clock.getWallTimeMs()) - LAPSE_MARGIN_MS,
    ): void {
        // A seeded subscription was not bought on this device.
        const { productId = SUBSCRIPTION_PRODUCT_IDS.year, appAccountToken } =
            this.getSubscription() ?? {};
        this.listeners.notifyListeners(
            this.addTransaction(productId, expiresAtMs, appAccountToken),
        );
    }

    private getSubscription(): z.infer<typeof subscriptionSchema> | undefined {
        return this.state.getState().subscriptions[this.storeAccountId];
    }

    private getOffer(offerId: string): Offer {
        const offer = this.offers.find(({ id }) => id === offerId);
        if (!offer) throw new RangeError(`offerId ${offerId} is not in offers`);
        return offer;
    }

    private startPeriod({ id, period }: Offer, appAccountToken?: string): StoreTransaction {
        const startMs = Math.max(Date.now(), this.clock.getWallTimeMs());
        this.state.setState({ pendingOfferId: null });
        return this.addTransaction(id, startMs + PERIOD_DURATIONS_MS[period], appAccountToken);
    }

    private addTransaction(
        productId: string,
        expiresAtMs: number,
        appAccountToken?: string,
    ): StoreTransaction {
        // The server applies the receipt that was signed last, also within one millisecond.
        const signedAtMs = Math.max(Date.now(), (this.getSubscription()?.signedAtMs ?? 0) + 1);
        const signedTransaction = createFakeReceipt({
            originalTransactionId: this.storeAccountId,
            productId,
            purchaseDate: signedAtMs,
            expiresDate: expiresAtMs,
            signedDate: signedAtMs,
            appAccountToken,
        });
        const transaction = { id: nanoid(), signedTransaction };
        const subscription = { productId, appAccountToken, expiresAtMs, signedAtMs, transaction };

        this.state.setState(({ subscriptions, unfinishedTransactions }) => ({
            subscriptions: { ...subscriptions, [this.storeAccountId]: subscription },
            unfinishedTransactions: [...unfinishedTransactions, transaction],
        }));
        return transaction;
    }

    private async waitForDelay(): Promise<void> {
        if (this.delayMs > 0) await new Promise((resolve) => setTimeout(resolve, this.delayMs));
    }
}
