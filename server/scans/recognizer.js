import { fork } from 'node:child_process';
import { once } from 'node:events';

const WORKER = new URL('./worker.js', import.meta.url);
const PACKAGE = '@gutenye/ocr-node';
// The package never frees the line images that it cuts out, so a worker is replaced before they add up.
const JOBS_PER_WORKER = 25;

export const INSTALL_HINT =
  'Scanning is not installed on this server. To add it, run: ONNXRUNTIME_NODE_INSTALL=skip npm install --include=optional';

/** `reason` is 'busy', 'unavailable' or 'crashed'. */
class RecognizerError extends Error {
  constructor(reason, message) {
    super(message);
    this.reason = reason;
  }
}

/**
 * Reads images in a child process, because recognition holds a thread for seconds and a gigabyte of memory.
 * The process starts with the first job, takes one job at a time and stops when it has been idle.
 */
export function createRecognizer({
  engine = PACKAGE,
  maxJobs = 4,
  idleMs = 60_000,
  timeoutMs = 45_000,
} = {}) {
  let worker = null;
  let jobs = 0;
  let lastJob = Promise.resolve();
  let idleTimer;
  let closed = false;

  function start() {
    const child = fork(WORKER, [engine], {
      serialization: 'advanced',
      execArgv: [],
      // A crash in the package prints ten megabytes of minified source.
      stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
    });
    const ended = new Promise((resolve) => child.on('exit', resolve).on('error', resolve)).then((cause) => {
      if (worker?.child === child) worker = null;
      return { failure: 'crashed', detail: `The recognizer stopped (${cause ?? child.signalCode}).` };
    });
    return { child, ended, jobsDone: 0 };
  }

  async function stop() {
    const stopping = worker;
    worker = null;
    stopping?.child.kill('SIGKILL');
    await stopping?.ended;
  }

  async function run(job) {
    if (closed) throw new RecognizerError('busy', 'The server is stopping.');
    clearTimeout(idleTimer);
    const current = (worker ??= start());
    const deadline = setTimeout(stop, timeoutMs);
    const answered = once(current.child, 'message').then(
      ([answer]) => answer,
      () => current.ended,
    );
    current.child.send(job);
    const { suggestions, failure, detail } = await Promise.race([answered, current.ended]);
    clearTimeout(deadline);

    current.jobsDone += 1;
    if (failure || current.jobsDone >= JOBS_PER_WORKER) await stop();
    else idleTimer = setTimeout(stop, idleMs).unref();
    if (failure) throw new RecognizerError(failure, detail);
    return suggestions;
  }

  return {
    /** Looks for the package without loading it. */
    isInstalled() {
      try {
        return Boolean(import.meta.resolve(engine));
      } catch {
        return false;
      }
    },

    isRunning: () => worker !== null,

    /** `{ image, locale, today }` → suggestions, none when nothing could be read. */
    async read(job) {
      if (jobs >= maxJobs) throw new RecognizerError('busy', 'Too many scans are waiting.');
      jobs += 1;
      const result = lastJob.then(() => run(job));
      lastJob = Promise.allSettled([result]);
      try {
        return await result;
      } finally {
        jobs -= 1;
      }
    },

    close() {
      closed = true;
      clearTimeout(idleTimer);
      return stop();
    },
  };
}
