// The child process that recognizer.js starts. It answers each job with suggestions or a failure.
import { availableParallelism, getPriority, setPriority } from 'node:os';
import { readImage } from './readImage.js';

const NICENESS = 5;
const MAX_THREADS = 2;

// A lower priority and a spare core keep the API quick while a scan runs.
setPriority(Math.max(getPriority(), NICENESS));
const intraOpNumThreads = Math.max(1, Math.min(MAX_THREADS, availableParallelism() - 1));

let ocr;

async function answer({ image, ...reader }) {
  try {
    ocr ??= await (await import(process.argv[2])).default.create({ onnxOptions: { intraOpNumThreads } });
    return { suggestions: await readImage(ocr, image, reader) };
  } catch (error) {
    return { failure: ocr ? 'crashed' : 'unavailable', detail: String(error) };
  }
}

process.on('message', async (job) => process.send(await answer(job)));
process.on('disconnect', () => process.exit());
