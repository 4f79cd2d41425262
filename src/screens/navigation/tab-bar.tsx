import { router } from 'expo-router';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import House from 'lucide-react-native/icons/house';
import Play from 'lucide-react-native/icons/play';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import { Icon } from '@/components/primitives/icon';
import { IconCircle } from '@/components/primitives/icon-circle';
import { Pressable } from '@/components/primitives/pressable';
import { Row } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';

const TABS = {
    index: { icon: House, labelKey: 'tabs.home' },
    plan: { icon: CalendarDays, labelKey: 'tabs.plan' },
    feed: { icon: Users, labelKey: 'tabs.feed' },
    you: { icon: ChartNoAxesColumn, labelKey: 'tabs.you' },
} as const;

function TabButton({
    routeName,
    state,
    navigation,
}: BottomTabBarProps & { routeName: keyof typeof TABS }): ReactElement {
    const { t } = useTranslation();
    const { icon, labelKey } = TABS[routeName];
    const isSelected = state.routes[state.index].name === routeName;
    const color = isSelected ? 'text' : 'textMuted';

    function handlePress(): void {
        // useScrollToTop listens for this event.
        const target = state.routes.find(({ name }) => name === routeName)?.key;
        navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
        navigation.navigate(routeName);
    }

    return (
        <Pressable role="tab" aria-selected={isSelected} onPress={handlePress} style={styles.tab}>
            <Icon icon={icon} color={color} size={22} />
            <Text variant="tabLabel" color={color} maxFontSizeMultiplier={1.3}>
                {t(labelKey)}
            </Text>
        </Pressable>
    );
}

export function TabBar(props: BottomTabBarProps): ReactElement {
    const { t } = useTranslation();

    return (
        <Row role="tablist" style={styles.bar}>
            <TabButton routeName="index" {...props} />
            <TabButton routeName="plan" {...props} />
            <Pressable
                role="tab"
                aria-label={t('tabs.record')}
                onPress={() => router.navigate('/record')}
                style={styles.tab}
            >
                <IconCircle icon={Play} diameter={50} fill="accent" color="onAccent" isFilled />
            </Pressable>
            <TabButton routeName="feed" {...props} />
            <TabButton routeName="you" {...props} />
        </Row>
    );
}

const styles = StyleSheet.create((theme, runtime) => ({
    bar: {
        paddingHorizontal: theme.getSpacing(4),
        paddingTop: theme.getSpacing(2),
        paddingBottom: Math.max(runtime.insets.bottom, theme.getSpacing(2)),
        borderTopWidth: 1,
        borderTopColor: theme.colors.surfaceRaised,
        backgroundColor: theme.colors.background,
    },
    tab: {
        flex: 1,
        minHeight: theme.getSpacing(12.5),
        alignItems: 'center',
        justifyContent: 'center',
        gap: theme.getSpacing(1),
    },
}));
