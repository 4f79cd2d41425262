import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Column, Row } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import { formatLocalDate } from '@/domain/dates';

import type { WeekDay } from '../hooks/use-current-week';

/** Seven circles must fit one row, whatever the text size. */
const MAX_FONT_SCALE = 1.2;

function DayCircle({ date, isToday, state }: WeekDay): ReactElement {
    const { t } = useTranslation();
    const color = isToday ? 'text' : 'textMuted';
    const label = t(`home.day.${state}`, {
        date: isToday ? t('common.today') : formatLocalDate(date, 'dddd'),
    });

    return (
        <Column accessible role="img" aria-label={label} gap={1.5} align="center">
            <Text variant="caption" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE}>
                {formatLocalDate(date, 'ddd')}
            </Text>
            <View style={[styles.circle, styles[state], isToday && styles.today]}>
                <Text
                    variant="bodyStrong"
                    color={state === 'recorded' ? 'onAccent' : color}
                    maxFontSizeMultiplier={MAX_FONT_SCALE}
                >
                    {formatLocalDate(date, 'D')}
                </Text>
            </View>
        </Column>
    );
}

export function WeekStrip({ days }: { days: WeekDay[] }): ReactElement {
    return (
        <Row justify="space-between">
            {days.map((day) => (
                <DayCircle key={day.date} {...day} />
            ))}
        </Row>
    );
}

const styles = StyleSheet.create((theme, runtime) => ({
    circle: {
        width: runtime.screen.width < 360 ? 36 : 42,
        aspectRatio: 1,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: theme.radius.pill,
        borderWidth: 1,
    },
    empty: { borderColor: theme.colors.border },
    planned: { borderStyle: 'dashed', borderColor: theme.colors.accentText },
    recorded: { borderColor: theme.colors.accent, backgroundColor: theme.colors.accent },
    today: { borderWidth: 2, borderStyle: 'solid', borderColor: theme.colors.text },
}));
