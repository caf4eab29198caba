import { resolve } from 'node:path';
import { inProject } from '../../scripts/lib/project.js';

/** The browser context that stands for a phone. */
export const PHONE = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: 'en-GB',
};

/** Where the build under test is. */
export const WEB_DIR = resolve(process.env.WEB_DIR ?? inProject('dist'));
