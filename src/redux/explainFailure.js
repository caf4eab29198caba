import { t } from '../i18n/index.js';

const OUR_OWN_VERDICTS = [429, 503];

/** A failed online call, in words for the person. */
export function explainFailure(error) {
  const explained = !error.unreachable || (error.body && OUR_OWN_VERDICTS.includes(error.status));
  return explained ? error.message : t('common.needsConnection');
}
