import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import { ShowMoreButton } from '@/components/buttons/show-more-button';
import { ModerationMenu } from '@/components/community/moderation-menu';
import { PersonRow } from '@/components/community/person-row';
import { LivePlaceholder } from '@/components/feedback/live-placeholder';
import { ListGroup } from '@/components/layout/list';
import { Column } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import { createCommentsQuery, deleteComment } from '@/crud/community';
import type { Workout } from '@/domain/schema';
import { useAccountWrite } from '@/hooks/use-account-write';
import { useLiveQuery } from '@/hooks/use-live-query';
import { useSession } from '@/hooks/use-session';
import { formatEventTime } from '@/locale/dates';

export function CommentList({ workout }: { workout: Workout }): ReactElement {
    const { t } = useTranslation();
    const { userId, services } = useSession();
    const thread = useLiveQuery(createCommentsQuery, workout.id);
    const sendDeletion = useAccountWrite(deleteComment);

    const placeholder = <LivePlaceholder result={thread} skeletonHeights={[96]} />;
    if (!thread.value) return placeholder;
    const { comments, isPartial } = thread.value;
    if (comments.length === 0 && !thread.hasMore)
        return <Text color="textMuted">{t('community.comments.empty')}</Text>;

    return (
        <>
            {isPartial && placeholder}
            <ShowMoreButton result={thread} />
            <ListGroup>
                {comments.map(({ id, author, text, createdAt, isPending }) => {
                    const deleteAction = {
                        label: t('community.comments.delete'),
                        icon: Trash,
                        isDestructive: true,
                        onPress: () => sendDeletion(workout.id, id),
                    };
                    const canDelete = userId === author.id || userId === workout.userId;
                    return (
                        <Column key={id} gap={1} style={styles.comment}>
                            <PersonRow
                                person={author}
                                caption={
                                    isPending
                                        ? t('community.comments.sending')
                                        : formatEventTime(createdAt, services.clock)
                                }
                            >
                                <ModerationMenu
                                    label={t('community.comments.actions', {
                                        name: author.displayName,
                                    })}
                                    author={author}
                                    target={{
                                        type: 'comment',
                                        userId: author.id,
                                        workoutId: workout.id,
                                        commentId: id,
                                    }}
                                    extraActions={canDelete ? [deleteAction] : []}
                                />
                            </PersonRow>
                            <Text selectable>{text}</Text>
                        </Column>
                    );
                })}
            </ListGroup>
        </>
    );
}

const styles = StyleSheet.create((theme) => ({
    comment: { paddingVertical: theme.getSpacing(3) },
}));
