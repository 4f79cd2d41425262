import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { BrandScreen } from '@/components/brand/brand-screen';
import { Button } from '@/components/buttons/button';
import { Banner } from '@/components/feedback/banner';
import { StackHeader } from '@/components/layout/headers';
import { Column, Row } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import { useIsOnline, useServices } from '@/hooks/use-runtime';
import { useStoreActions } from '@/hooks/use-store-actions';

import { FeatureList } from './feature-list';
import { OfferPicker } from './offer-picker';

export function Paywall({ isTab = false }: { isTab?: boolean }): ReactElement {
    const { t } = useTranslation();
    const { billing } = useServices();
    const isOnline = useIsOnline();
    const offers = useQuery({ queryKey: ['offers'], queryFn: () => billing.getOffers() });
    const [selectedId, setSelectedId] = useState<string>();
    const [resultMessage, setResultMessage] = useState<string | null>(null);
    const { isPurchasing, isRestoring, purchaseOffer, restorePurchases } =
        useStoreActions(setResultMessage);
    const offerId = selectedId ?? offers.data?.at(0)?.id;

    return (
        <BrandScreen
            isTab={isTab}
            header={isTab ? <View style={styles.tabHeader} /> : <StackHeader backButton="close" />}
        >
            <FeatureList />
            <OfferPicker offers={offers} selectedId={offerId} onSelect={setSelectedId} />
            <Column gap={2.5} justify="flex-end" style={styles.actions}>
                {resultMessage !== null && isOnline && !isPurchasing && !isRestoring && (
                    <Banner icon={Info} message={resultMessage} />
                )}
                {offerId !== undefined && isOnline && (
                    <>
                        <Button
                            label={t('subscription.subscribe')}
                            variant="accent"
                            isLoading={isPurchasing}
                            onPress={() => purchaseOffer(offerId)}
                        />
                        <Text variant="caption" color="textMuted" align="center">
                            {t('subscription.conditions')}
                        </Text>
                    </>
                )}
                <Row justify="center" style={styles.links}>
                    <Button
                        label={t('subscription.restore')}
                        variant="plain"
                        isCompact
                        isLoading={isRestoring}
                        onPress={restorePurchases}
                    />
                    <Button
                        label={t('subscription.terms')}
                        variant="plain"
                        isCompact
                        onPress={() => router.navigate('/terms')}
                    />
                    <Button
                        label={t('subscription.privacy')}
                        variant="plain"
                        isCompact
                        onPress={() => router.navigate('/privacy')}
                    />
                </Row>
            </Column>
        </BrandScreen>
    );
}

const styles = StyleSheet.create((theme) => ({
    tabHeader: { height: theme.getSpacing(5) },
    actions: { flexGrow: 1 },
    links: { flexWrap: 'wrap', marginVertical: theme.getSpacing(-2.5) },
}));
