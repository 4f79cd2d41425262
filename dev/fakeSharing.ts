import type { SharedFile, SharingService } from '@/services/sharing';

export interface ReceivedFile {
    name: string;
    mimeType: string;
    chunks: Uint8Array<ArrayBuffer>[];
}

export async function receiveFile({
    name,
    mimeType,
    writeContents,
}: SharedFile): Promise<ReceivedFile> {
    const chunks: Uint8Array<ArrayBuffer>[] = [];
    await writeContents((bytes) => chunks.push(bytes.slice()));
    return { name, mimeType, chunks };
}

export class FakeSharing implements SharingService {
    readonly sharedTexts: string[] = [];
    readonly sharedFiles: ReceivedFile[] = [];

    async shareText(text: string): Promise<void> {
        this.sharedTexts.push(text);
    }

    async shareFile(file: SharedFile): Promise<void> {
        this.sharedFiles.push(await receiveFile(file));
    }
}
