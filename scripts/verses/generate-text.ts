/** Generates assets/verses/verses.json from references.json. Usage: npm run verses:text */
import { getDayOfLeapYear, type Verse } from '@/domain/verse/verse';

import { readPassage } from './bible';
import { writeFormattedFile } from './formatted-file';
import { VERSES_PATH } from './paths';
import { removeUnmatchedQuotationMarks } from './quotation-marks';
import { getAudioFileName } from './reference';
import referenceByMonthDay from './references.json';

function createVerse(monthDay: string, reference: string): Verse {
    return {
        dayOfYear: getDayOfLeapYear(monthDay),
        reference,
        text: removeUnmatchedQuotationMarks(readPassage(reference)),
        audioFile: getAudioFileName(reference),
    };
}

async function generateText(): Promise<void> {
    const verses = Object.entries(referenceByMonthDay)
        .map(([monthDay, reference]) => createVerse(monthDay, reference))
        .sort((first, second) => first.dayOfYear - second.dayOfYear);
    await writeFormattedFile(VERSES_PATH, JSON.stringify(verses));
    console.log(`Wrote ${verses.length} verses to ${VERSES_PATH}`);
}

void generateText();
