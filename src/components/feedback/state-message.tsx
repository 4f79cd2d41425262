import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { IconCircle } from '../primitives/icon-circle';
import { Column } from '../primitives/stack';
import { Text } from '../primitives/text';

interface StateMessageProps {
    icon: LucideIcon;
    title: string;
    message: string;
    children?: ReactNode;
}

/** The centred explanation of an empty, error or permission state. */
export function StateMessage({ icon, title, message, children }: StateMessageProps): ReactElement {
    return (
        <Column gap={5} justify="center" style={styles.container}>
            <Column gap={5} align="center">
                <IconCircle icon={icon} diameter={88} color="accentText" />
                <Column gap={2.5} style={styles.text}>
                    <Text role="heading" variant="heading" align="center">
                        {title}
                    </Text>
                    <Text color="textMuted" align="center">
                        {message}
                    </Text>
                </Column>
            </Column>
            {children}
        </Column>
    );
}

const styles = StyleSheet.create((theme) => ({
    container: {
        flexGrow: 1,
        paddingTop: theme.getSpacing(6),
        paddingBottom: theme.getSpacing(12),
    },
    text: { alignSelf: 'stretch', paddingHorizontal: theme.getSpacing(4) },
}));
