import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import { Button } from '../buttons/button';
import { Text } from '../primitives/text';
import { Sheet } from './sheet';

interface ConfirmSheetProps {
    title: string;
    message: string;
    confirmLabel: string;
    cancelLabel?: string;
    isDestructive?: boolean;
    onConfirm(): void;
    /** Runs for the cancel button only, not for a swipe or a press on the backdrop. */
    onCancel?(): void;
    /** Runs first, however the sheet is closed. */
    onClose(): void;
}

export function ConfirmSheet({
    title,
    message,
    confirmLabel,
    cancelLabel,
    isDestructive = false,
    onConfirm,
    onCancel,
    onClose,
}: ConfirmSheetProps): ReactElement {
    const { t } = useTranslation();

    return (
        <Sheet title={title} onClose={onClose}>
            <Text color="textMuted" style={styles.message}>
                {message}
            </Text>
            <Button
                label={confirmLabel}
                variant={isDestructive ? 'destructive' : 'primary'}
                onPress={() => {
                    onClose();
                    onConfirm();
                }}
            />
            <Button
                label={cancelLabel ?? t('common.cancel')}
                variant="secondary"
                onPress={() => {
                    onClose();
                    onCancel?.();
                }}
            />
        </Sheet>
    );
}

const styles = StyleSheet.create((theme) => ({
    message: { marginBottom: theme.getSpacing(3) },
}));
