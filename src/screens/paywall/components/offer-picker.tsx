import type { UseQueryResult } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import { Banner } from '@/components/feedback/banner';
import { Skeleton } from '@/components/feedback/skeleton';
import { Card } from '@/components/layout/card';
import { Metric } from '@/components/layout/metric';
import { Pressable } from '@/components/primitives/pressable';
import { Row } from '@/components/primitives/stack';
import { useIsOnline } from '@/hooks/use-runtime';
import type { Offer } from '@/services/billing';

interface OfferPickerProps {
    offers: UseQueryResult<Offer[]>;
    selectedId: string | undefined;
    onSelect(offerId: string): void;
}

/** The store's offers, or the reason why there are none. */
export function OfferPicker({ offers, selectedId, onSelect }: OfferPickerProps): ReactElement {
    const { t } = useTranslation();
    const isOnline = useIsOnline();

    if (!isOnline) return <Banner icon={CloudOff} message={t('subscription.offline')} />;
    if (offers.isPending) return <Skeleton heights={[84]} />;
    if (!offers.data)
        return (
            <Banner
                message={t('subscription.offersFailed')}
                actions={[{ label: t('common.retry'), onPress: offers.refetch }]}
            />
        );
    if (offers.data.length === 0)
        return <Banner icon={Info} message={t('subscription.noOffers')} />;

    return (
        <Row role="radiogroup" aria-label={t('subscription.offers')} gap={3} align="stretch">
            {offers.data.map(({ id, period, displayPrice }) => (
                <Pressable
                    key={id}
                    role="radio"
                    aria-label={`${displayPrice} ${t(`subscription.period.${period}`)}`}
                    aria-checked={id === selectedId}
                    onPress={() => onSelect(id)}
                    style={styles.offer}
                >
                    <Card style={[styles.card, id === selectedId && styles.selected]}>
                        <Metric
                            label={t(`subscription.period.${period}`)}
                            measurement={{ value: displayPrice }}
                        />
                    </Card>
                </Pressable>
            ))}
        </Row>
    );
}

const styles = StyleSheet.create((theme) => ({
    offer: { flex: 1 },
    card: {
        flexGrow: 1,
        paddingVertical: theme.getSpacing(4),
        borderWidth: 2,
        borderColor: 'transparent',
    },
    selected: { borderColor: theme.colors.accent },
}));
