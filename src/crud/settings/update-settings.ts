import { type SettingsPatch, settingsPatchSchema } from '@/domain/schema';
import { settingsFormat } from '@/storage/formats';
import { updateSettingsOperation } from '@/sync';

import type { AccountContext } from '../account-context';
import { pickChangedFields } from '../pick-changed-fields';
import { getSettings } from './get-settings';

export function updateSettings(account: AccountContext, patch: SettingsPatch): void {
    const settings = getSettings(account);
    if (!settings) throw new Error(`userId ${account.userId} has no local settings`);
    const changedFields = pickChangedFields(settings, settingsPatchSchema.parse(patch));
    if (!changedFields) return;

    account.outbox.enqueueEntry(updateSettingsOperation, changedFields);
    account.storage.writeValue(settingsFormat, { ...settings, ...changedFields });
}
