import type { SharingService } from '@/services/sharing';
import { showToast } from '@/stores/toast';

import { receiveFile } from '../fakeSharing';

/** Replaces the share sheet: text goes to the clipboard, and a file is downloaded. */
export const browserSharing: SharingService = {
    async shareText(text) {
        await navigator.clipboard.writeText(text);
        showToast('Copied. A phone opens its share sheet here.');
    },
    async shareFile(file) {
        const { name, mimeType, chunks } = await receiveFile(file);
        const link = document.createElement('a');
        link.href = URL.createObjectURL(new Blob(chunks, { type: mimeType }));
        link.download = name;
        link.click();
    },
};
