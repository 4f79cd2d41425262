import { router, useLocalSearchParams } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { BrandScreen } from '@/components/brand/brand-screen';
import { VerseDisplay } from '@/components/brand/verse-display';
import { IconButton } from '@/components/buttons/icon-button';
import { StackHeader } from '@/components/layout/headers';
import { Row } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import { addDays, type LocalDate } from '@/domain/dates';
import { getVerseForDate } from '@/domain/verse';
import { useServices } from '@/hooks/use-runtime';
import { useToday } from '@/hooks/use-today';
import { formatRelativeDate } from '@/locale/dates';
import { showToast } from '@/stores/toast';

/** The `date` parameter, or `today` if it is absent, invalid or in the future. */
function useVerseDate(today: LocalDate): LocalDate {
    const date = z.iso.date().catch(today).parse(useLocalSearchParams().date);
    return date < today ? date : today;
}

export function VerseScreen(): ReactElement {
    const { t } = useTranslation();
    const { sharing } = useServices();
    const today = useToday();
    const date = useVerseDate(today);
    const verse = getVerseForDate(date);

    function shareVerse(): void {
        sharing
            .shareText(t('verse.sharedText', { text: verse.text, reference: verse.reference }))
            .catch(() => showToast(t('errors.api.unknown')));
    }

    return (
        <BrandScreen
            header={
                <StackHeader
                    backButton="close"
                    action={
                        <IconButton icon={Share} label={t('verse.share')} onPress={shareVerse} />
                    }
                />
            }
            footer={
                <Row justify="space-between">
                    <IconButton
                        icon={ChevronLeft}
                        label={t('verse.previousDay')}
                        onPress={() => router.setParams({ date: addDays(date, -1) })}
                    />
                    <Text variant="bodyStrong" color="textMuted">
                        {formatRelativeDate(date, today)}
                    </Text>
                    <IconButton
                        icon={ChevronRight}
                        label={t('verse.nextDay')}
                        isDisabled={date === today}
                        onPress={() => router.setParams({ date: addDays(date, 1) })}
                    />
                </Row>
            }
        >
            <VerseDisplay key={date} title={t('verse.title')} verse={verse} />
        </BrandScreen>
    );
}
