import type { ReactElement } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { StyleSheet } from 'react-native-unistyles';

import { Column } from '../primitives/stack';
import { Text } from '../primitives/text';
import { ScreenContent, ScreenFrame, type ScreenFrameProps, SCROLL_CONTENT_STYLE } from './screen';

/** Keeps a field's error and the button after it above the keyboard. */
const KEYBOARD_CLEARANCE = 120;

export function FormScreen({ children, ...frameProps }: ScreenFrameProps): ReactElement {
    return (
        <ScreenFrame {...frameProps}>
            <KeyboardAwareScrollView
                bottomOffset={KEYBOARD_CLEARANCE}
                contentContainerStyle={SCROLL_CONTENT_STYLE}
                keyboardShouldPersistTaps="handled"
            >
                <ScreenContent>
                    <Column gap={4}>{children}</Column>
                </ScreenContent>
            </KeyboardAwareScrollView>
        </ScreenFrame>
    );
}

export function FormHeading({
    title,
    description,
}: {
    title: string;
    description: string;
}): ReactElement {
    return (
        <Column gap={2} style={styles.heading}>
            <Text role="heading" variant="title">
                {title}
            </Text>
            <Text color="textMuted">{description}</Text>
        </Column>
    );
}

const styles = StyleSheet.create((theme) => ({
    heading: { paddingVertical: theme.getSpacing(2) },
}));
