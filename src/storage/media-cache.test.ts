import { FakeFiles } from '../../dev/fakeFiles';
import { MediaCache } from './media-cache';
import { MediaDirectory } from './media-directory';

const IMAGE_OF_300_BYTES = 'A'.repeat(400);

let files;
let cache;

beforeEach(() => {
    files = new FakeFiles();
    cache = new MediaCache(new MediaDirectory(files.openDirectory('cache', 'media')), 1200);
});

test('downloads an image once', async () => {
    const downloadBase64 = jest.fn().mockResolvedValue(IMAGE_OF_300_BYTES);

    await Promise.all([cache.loadImage('a', downloadBase64), cache.loadImage('a', downloadBase64)]);
    await cache.loadImage('a', downloadBase64);

    expect(downloadBase64).toHaveBeenCalledTimes(1);
});

test('evicts the oldest images beyond maxSizeBytes', async () => {
    await cache.storeImage('a', IMAGE_OF_300_BYTES.repeat(3));
    await cache.storeImage('b', IMAGE_OF_300_BYTES);

    await cache.storeImage('c', IMAGE_OF_300_BYTES);

    expect(await files.listPaths()).toEqual(['cache/media/b.jpg', 'cache/media/c.jpg']);
});

test('does not store an image that is evicted during its download', async () => {
    const downloadBase64 = async () => {
        await Promise.resolve();
        await cache.evictImages((path) => path === 'a');
        return IMAGE_OF_300_BYTES;
    };

    await expect(cache.loadImage('a', downloadBase64)).rejects.toThrow('evicted');

    expect(await files.listPaths()).toEqual([]);
});
