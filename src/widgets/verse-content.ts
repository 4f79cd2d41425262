import { getVerseForDate } from '@/domain/verse';
import { i18n } from '@/locale';

import { createDeepLink, type TimelineDay, type VerseContent } from './content';

const MAX_SHORT_VERSE_LENGTH = 170;

export function listVerseContents(days: TimelineDay[]): VerseContent[] {
    const fields = { url: createDeepLink('/verse'), heading: i18n.t('verse.title') };
    return days.map(({ date }) => {
        const { text, reference } = getVerseForDate(date);
        return { ...fields, text, reference, isLong: text.length > MAX_SHORT_VERSE_LENGTH };
    });
}
