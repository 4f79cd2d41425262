import { router } from 'expo-router';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Sunrise from 'lucide-react-native/icons/sunrise';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import { StatusLabel } from '@/components/plan/status-label';
import { Icon } from '@/components/primitives/icon';
import { Pressable } from '@/components/primitives/pressable';
import { Column, Row } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import { formatLocalDate, getWeekday, type LocalDate } from '@/domain/dates';
import { getStartableSession, listSwapTargets } from '@/domain/plan-schedule';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { useSettings } from '@/hooks/use-settings';
import { getSessionTitle } from '@/locale/plan-sessions';
import { formatSessionSummary } from '@/locale/plan-summaries';

import { type ScheduleDayProps, SwapSheet } from '../components/swap-sheet';

function DateColumn({
    date,
    isOnAccent = false,
}: {
    date: LocalDate;
    isOnAccent?: boolean;
}): ReactElement {
    return (
        <Column align="center" style={styles.date}>
            <Text
                variant="caption"
                color={isOnAccent ? 'onAccent' : 'textMuted'}
                maxFontSizeMultiplier={1.3}
            >
                {formatLocalDate(date, 'ddd')}
            </Text>
            <Text
                variant="bodyStrong"
                color={isOnAccent ? 'onAccent' : 'text'}
                maxFontSizeMultiplier={1.3}
            >
                {formatLocalDate(date, 'D')}
            </Text>
        </Column>
    );
}

function RestRow({ schedule: { plan }, day }: ScheduleDayProps): ReactElement {
    const { t } = useTranslation();
    const { units } = useSettings();
    const isDayOfRest = getWeekday(day.date) === plan.restDay;

    return (
        <Row accessible gap={3} style={styles.restRow}>
            <DateColumn date={day.date} />
            <Column isFlexible>
                <Text color="textMuted">
                    {isDayOfRest
                        ? t('plans.setup.restDay')
                        : getSessionTitle(day, plan.sport, units)}
                </Text>
            </Column>
            {isDayOfRest && <Icon icon={Sunrise} color="textMuted" size={18} />}
        </Row>
    );
}

function SessionRow({ schedule, day }: ScheduleDayProps): ReactElement {
    const { t } = useTranslation();
    const { units } = useSettings();
    const isLargeText = useIsLargeText();
    const [isSwapping, setIsSwapping] = useState(false);
    const { sport } = schedule.plan;
    const isStartable = getStartableSession(schedule) === day;
    const mutedColor = isStartable ? 'onAccent' : 'textMuted';
    const canSwap = day.currentStatus === 'scheduled' && listSwapTargets(schedule, day).length > 0;

    return (
        <Row style={[styles.sessionRow, isStartable && styles.startableRow]}>
            <Pressable
                onPress={() => router.navigate(`/plan-day/${day.id}`)}
                style={styles.session}
            >
                <DateColumn date={day.date} isOnAccent={isStartable} />
                <Column isFlexible>
                    <Text variant="bodyStrong" color={isStartable ? 'onAccent' : 'text'}>
                        {getSessionTitle(day, sport, units)}
                    </Text>
                    <Text variant="caption" color={mutedColor}>
                        {formatSessionSummary(day, sport, units)}
                    </Text>
                    {isLargeText && <StatusLabel status={day.currentStatus} />}
                </Column>
                {!isLargeText && <StatusLabel status={day.currentStatus} />}
            </Pressable>
            {canSwap && (
                <Pressable
                    aria-label={t('plans.day.swapLabel', {
                        weekday: formatLocalDate(day.date, 'dddd'),
                    })}
                    onPress={() => setIsSwapping(true)}
                    style={styles.swapButton}
                >
                    <Icon icon={ArrowUpDown} color={mutedColor} size={18} />
                </Pressable>
            )}
            {isSwapping && (
                <SwapSheet schedule={schedule} day={day} onClose={() => setIsSwapping(false)} />
            )}
        </Row>
    );
}

export function DayRow(props: ScheduleDayProps): ReactElement {
    return props.day.kind === 'rest' ? <RestRow {...props} /> : <SessionRow {...props} />;
}

const styles = StyleSheet.create((theme) => ({
    date: { width: theme.getSpacing(10) },
    restRow: { paddingHorizontal: theme.getSpacing(3.5), paddingVertical: theme.getSpacing(0.5) },
    sessionRow: { borderRadius: theme.radius.large, backgroundColor: theme.colors.surface },
    startableRow: { backgroundColor: theme.colors.accent },
    session: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: theme.getSpacing(3),
        paddingHorizontal: theme.getSpacing(3.5),
        paddingVertical: theme.getSpacing(3),
    },
    swapButton: {
        width: theme.getSpacing(12),
        height: theme.getSpacing(14),
        alignItems: 'center',
        justifyContent: 'center',
    },
}));
