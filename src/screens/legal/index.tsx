import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/layout/card';
import { StackHeader } from '@/components/layout/headers';
import { Screen } from '@/components/layout/screen';
import { SectionHeader } from '@/components/layout/section-header';
import { Text } from '@/components/primitives/text';

function LegalDocument({ name }: { name: 'terms' | 'privacy' }): ReactElement {
    const { t } = useTranslation();

    return (
        <Screen header={<StackHeader title={t(`legal.${name}.title`)} />}>
            {t(`legal.${name}.sections`, { returnObjects: true }).map(({ title, text }) => (
                <Card key={title}>
                    <SectionHeader title={title} />
                    <Text color="textMuted">{text}</Text>
                </Card>
            ))}
        </Screen>
    );
}

export function TermsScreen(): ReactElement {
    return <LegalDocument name="terms" />;
}

export function PrivacyScreen(): ReactElement {
    return <LegalDocument name="privacy" />;
}
