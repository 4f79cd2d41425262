import Ban from 'lucide-react-native/icons/ban';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { blockUser, type Person, reportContent } from '@/crud/community';
import { type ReportReason, reportReasonSchema, type ReportTarget } from '@/domain/schema';
import { useAccountWrite } from '@/hooks/use-account-write';
import { useSession } from '@/hooks/use-session';
import { showToast } from '@/stores/toast';

import { IconButton } from '../buttons/icon-button';
import { ActionSheet, type SheetAction } from '../overlays/action-sheet';
import { ChoiceSheet } from '../overlays/choice-sheet';
import { ConfirmSheet } from '../overlays/confirm-sheet';

interface ModerationMenuProps {
    label: string;
    author: Person;
    target: ReportTarget;
    /** Listed first. They are the only actions for the user's own content. */
    extraActions?: SheetAction[];
}

export function ModerationMenu({
    label,
    author,
    target,
    extraActions = [],
}: ModerationMenuProps): ReactElement | null {
    const { t } = useTranslation();
    const { userId } = useSession();
    const sendBlock = useAccountWrite(blockUser);
    const sendReport = useAccountWrite(reportContent);
    const [openSheet, setOpenSheet] = useState<'actions' | 'report' | 'block' | null>(null);
    const name = author.displayName;
    const moderationActions: SheetAction[] = [
        {
            label: t(`community.report.action.${target.type}`),
            icon: Flag,
            onPress: () => setOpenSheet('report'),
        },
        {
            label: t('community.block.action', { name }),
            icon: Ban,
            isDestructive: true,
            onPress: () => setOpenSheet('block'),
        },
    ];
    const actions = author.id === userId ? extraActions : [...extraActions, ...moderationActions];
    if (actions.length === 0) return null;

    function submitReport(reason: ReportReason): void {
        if (sendReport(target, reason)) showToast(t('community.report.thanks'));
    }

    return (
        <>
            <IconButton icon={Ellipsis} label={label} onPress={() => setOpenSheet('actions')} />
            {openSheet === 'actions' && (
                <ActionSheet title={name} actions={actions} onClose={() => setOpenSheet(null)} />
            )}
            {openSheet === 'report' && (
                <ChoiceSheet
                    title={t('community.report.title')}
                    choices={reportReasonSchema.options.map((value) => ({
                        value,
                        label: t(`community.report.reason.${value}`),
                    }))}
                    onChange={submitReport}
                    onClose={() => setOpenSheet(null)}
                />
            )}
            {openSheet === 'block' && (
                <ConfirmSheet
                    title={t('community.block.title', { name })}
                    message={t('community.block.message')}
                    confirmLabel={t('community.block.confirm')}
                    isDestructive
                    onConfirm={() => sendBlock(author.id)}
                    onClose={() => setOpenSheet(null)}
                />
            )}
        </>
    );
}
