import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import type { Person } from '@/crud/community';
import { useIsLargeText } from '@/hooks/use-is-large-text';

import { Pressable } from '../primitives/pressable';
import { Column, Row } from '../primitives/stack';
import { Text } from '../primitives/text';
import { Avatar } from './avatar';

export function openProfile({ id }: Person): void {
    router.navigate(`/athlete/${id}`);
}

interface PersonRowProps {
    person: Person;
    caption?: string;
    onPress?(person: Person): void;
    /** An action on the right. */
    children?: ReactNode;
}

export function PersonRow({
    person,
    caption,
    onPress = openProfile,
    children,
}: PersonRowProps): ReactElement {
    const isLargeText = useIsLargeText();

    return (
        <Row gap={2}>
            <Pressable onPress={() => onPress(person)} style={styles.person}>
                {!isLargeText && <Avatar person={person} />}
                <Column isFlexible>
                    <Text variant="bodyStrong" numberOfLines={2}>
                        {person.displayName}
                    </Text>
                    {caption !== undefined && (
                        <Text variant="caption" color="textMuted">
                            {caption}
                        </Text>
                    )}
                </Column>
            </Pressable>
            {children}
        </Row>
    );
}

/** A `PersonRow` in a `ListGroup`. At large text sizes, its action is below the name. */
export function PersonListRow({ children, ...props }: PersonRowProps): ReactElement {
    const isLargeText = useIsLargeText();

    return (
        <Column style={styles.listRow}>
            <PersonRow {...props}>{!isLargeText && children}</PersonRow>
            {isLargeText && <Row>{children}</Row>}
        </Column>
    );
}

const styles = StyleSheet.create((theme) => ({
    person: {
        flex: 1,
        minHeight: theme.size.touchTarget,
        flexDirection: 'row',
        alignItems: 'center',
        gap: theme.getSpacing(3),
    },
    listRow: { paddingVertical: theme.getSpacing(2) },
}));
