export { getEntitlement, hasActiveEntitlement } from './get-entitlement';
export { type PurchaseOutcome, purchaseSubscription } from './purchase-subscription';
export { type RestoreOutcome, restoreSubscription } from './restore-subscription';
