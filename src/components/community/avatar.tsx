import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { Person } from '@/crud/community';
import { AVATAR_COLORS, darkColors } from '@/theme/colors';

import { Text } from '../primitives/text';
import { MediaImage } from './media-image';

const DEFAULT_DIAMETER = 40;

function getInitials(displayName: string): string {
    const firstCharacters = displayName.split(' ').map((word) => Array.from(word)[0]);
    return firstCharacters.slice(0, 2).join('').toUpperCase();
}

function getColor(userId: string): string {
    const checksum = Array.from(userId).reduce(
        (sum, character) => sum + character.charCodeAt(0),
        0,
    );
    return AVATAR_COLORS[checksum % AVATAR_COLORS.length];
}

export function Avatar({
    person,
    diameter = DEFAULT_DIAMETER,
}: {
    person: Person;
    diameter?: number;
}): ReactElement {
    return (
        <View
            aria-hidden
            style={[
                styles.avatar,
                { width: diameter, height: diameter, backgroundColor: getColor(person.id) },
            ]}
        >
            <Text
                variant={diameter > DEFAULT_DIAMETER ? 'title' : 'captionStrong'}
                allowFontScaling={false}
                style={{ color: darkColors.text }}
            >
                {getInitials(person.displayName)}
            </Text>
            {person.avatarPath !== null && <MediaImage path={person.avatarPath} />}
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    avatar: {
        alignItems: 'center',
        justifyContent: 'center',
        overflow: 'hidden',
        borderRadius: theme.radius.pill,
    },
}));
