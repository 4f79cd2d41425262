import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Headphones from 'lucide-react-native/icons/headphones';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import { Logo } from '@/components/brand/logo';
import { Icon } from '@/components/primitives/icon';
import { Column, Row } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import { useIsSmallPhone } from '@/hooks/use-is-small-phone';

const FEATURES = [
    { key: 'plans', icon: CalendarDays },
    { key: 'guidance', icon: Headphones },
    { key: 'coachNotes', icon: MessageSquareText },
    { key: 'scripture', icon: BookOpen },
] as const;

export function FeatureList(): ReactElement {
    const { t } = useTranslation();
    const isSmallPhone = useIsSmallPhone();

    return (
        <Column gap={4} style={styles.list}>
            <Column gap={2}>
                {!isSmallPhone && <Logo size={48} />}
                <Text role="heading" variant="title">
                    {t('subscription.title')}
                </Text>
            </Column>
            {FEATURES.map(({ key, icon }) => (
                <Row key={key} gap={4}>
                    <Icon icon={icon} color="accentText" size={24} />
                    <Column isFlexible>
                        <Text variant="bodyStrong">{t(`subscription.features.${key}.title`)}</Text>
                        <Text variant="caption" color="textMuted">
                            {t(`subscription.features.${key}.description`)}
                        </Text>
                    </Column>
                </Row>
            ))}
        </Column>
    );
}

const styles = StyleSheet.create((theme) => ({
    list: { paddingHorizontal: theme.getSpacing(1.5), paddingBottom: theme.getSpacing(2) },
}));
