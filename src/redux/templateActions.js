import { LIMITS } from '../domain/limits.js';
import { t } from '../i18n/index.js';
import { saveChanges } from './saveChanges.js';
import { selectTemplates } from './selectors.js';
import { showToast } from './slices/toastSlice.js';

const writeTemplate = (build, message) => async (dispatch) => {
  const saved = await dispatch(
    saveChanges((state, context) => [{ type: 'template', record: build(context) }]),
  );
  if (saved) dispatch(showToast(message));
  return Boolean(saved);
};

/** Without an `id` it makes a new template. Resolves to whether it was saved. */
export const saveTemplate =
  ({ id, name, defaults }) =>
  async (dispatch, getState) => {
    if (!id && selectTemplates(getState()).length >= LIMITS.templates) {
      dispatch(showToast(t('templates.full', { max: LIMITS.templates })));
      return false;
    }
    const build = ({ userId, newId }) => ({
      id: id ?? newId(),
      ownerId: userId,
      name,
      defaults,
      deleted: false,
    });
    return dispatch(writeTemplate(build, t('templates.saved')));
  };

export const deleteTemplate = (template) =>
  writeTemplate(() => ({ ...template, deleted: true }), t('templates.deleted'));
