import { readImage } from '@billetwise/reader';
import type { Upload } from '../modules/analysis/upload';

// A fault is left to end this process: the parent fails that job, and the next one gets a fresh reader.
process.on('message', async ({ image, kind }: Upload) => process.send?.(await readImage(image, kind)));
process.on('disconnect', () => process.exit());

// These reach the whole process group. The parent lets the image in hand finish, then stops this process itself.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => undefined);
