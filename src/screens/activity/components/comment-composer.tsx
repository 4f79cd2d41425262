import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import { UnsavedChangesGuard } from '@/components/overlays/unsaved-changes-guard';
import { IconCircle } from '@/components/primitives/icon-circle';
import { Pressable } from '@/components/primitives/pressable';
import { Row } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import { TextInput } from '@/components/primitives/text-input';
import { addComment } from '@/crud/community';
import { commentSchema, MAX_COMMENT_LENGTH } from '@/domain/schema';
import { useAccountWrite } from '@/hooks/use-account-write';
import { MAX_FONT_SCALE } from '@/theme/typography';

export function CommentComposer({
    workoutId,
    onSent,
}: {
    workoutId: string;
    onSent(): void;
}): ReactElement {
    const { t } = useTranslation();
    const sendComment = useAccountWrite(addComment);
    const [text, setText] = useState('');
    const isEmpty = text.trim() === '';
    const isValid = commentSchema.shape.text.safeParse(text).success;

    function submitComment(): void {
        if (!sendComment(workoutId, text)) return;
        setText('');
        onSent();
    }

    return (
        <>
            {!isEmpty && !isValid && (
                <Text aria-live="polite" variant="caption" color="danger">
                    {t('errors.tooLong', { count: MAX_COMMENT_LENGTH })}
                </Text>
            )}
            <Row align="flex-end" style={styles.composer}>
                <TextInput
                    aria-label={t('community.comments.placeholder')}
                    placeholder={t('community.comments.placeholder')}
                    value={text}
                    onChangeText={setText}
                    multiline
                    style={[styles.input, isEmpty && styles.emptyInput]}
                />
                <Pressable
                    aria-label={t('community.comments.send')}
                    disabled={!isValid}
                    onPress={submitComment}
                    style={styles.sendButton}
                >
                    <IconCircle
                        icon={ArrowUp}
                        diameter={40}
                        fill={isValid ? 'accent' : 'surfaceRaised'}
                        color={isValid ? 'onAccent' : 'textMuted'}
                    />
                </Pressable>
            </Row>
            <UnsavedChangesGuard isDirty={!isEmpty} isSaved={false} />
        </>
    );
}

const styles = StyleSheet.create((theme, runtime) => ({
    composer: { borderRadius: theme.radius.large, backgroundColor: theme.colors.surface },
    input: { maxHeight: theme.getSpacing(32) },
    emptyInput: { height: theme.getSpacing(12) * Math.min(runtime.fontScale, MAX_FONT_SCALE) },
    sendButton: { padding: theme.getSpacing(1) },
}));
