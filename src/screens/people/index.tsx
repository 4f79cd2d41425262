import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import { IconButton } from '@/components/buttons/icon-button';
import { FormScreen } from '@/components/layout/form-screen';
import { StackHeader } from '@/components/layout/headers';
import { Icon } from '@/components/primitives/icon';
import { Row } from '@/components/primitives/stack';
import { TextInput } from '@/components/primitives/text-input';
import { MAX_DISPLAY_NAME_LENGTH } from '@/domain/schema';

import { Connections } from './components/connections';
import { SearchResults } from './components/search-results';

export function PeopleScreen(): ReactElement {
    const { t } = useTranslation();
    const [text, setText] = useState('');

    return (
        <FormScreen header={<StackHeader title={t('community.people.title')} />}>
            <Row style={styles.searchField}>
                <Icon icon={Search} color="textMuted" />
                <TextInput
                    aria-label={t('community.people.search')}
                    placeholder={t('community.people.search')}
                    value={text}
                    onChangeText={setText}
                    maxLength={MAX_DISPLAY_NAME_LENGTH}
                    autoCorrect={false}
                    enterKeyHint="search"
                />
                {text !== '' && (
                    <IconButton
                        icon={X}
                        label={t('community.people.clearSearch')}
                        onPress={() => setText('')}
                    />
                )}
            </Row>
            {text.trim() === '' ? <Connections /> : <SearchResults text={text.trim()} />}
        </FormScreen>
    );
}

const styles = StyleSheet.create((theme) => ({
    searchField: {
        paddingLeft: theme.getSpacing(4),
        paddingRight: theme.getSpacing(1),
        borderRadius: theme.radius.pill,
        backgroundColor: theme.colors.surface,
    },
}));
