import {
  applyRule,
  closing,
  deleting,
  editing,
  newItem,
  renewing,
  restoring,
  withActivity,
} from '../domain/itemChanges.js';
import { stepQuantity } from '../domain/quantity.js';
import { formatShortDay } from '../i18n/format.js';
import { t } from '../i18n/index.js';
import { refusal, saveChanges } from './saveChanges.js';
import { selectItem } from './selectors.js';
import { showToast, toastHidden } from './slices/toastSlice.js';

/** Applies a rule to the items in one transaction. With `describe`, says what happened and offers Undo. */
const applyToItems = (ids, rule, describe) => async (dispatch) => {
  let outcomes = [];
  const saved = await dispatch(
    saveChanges((state, context) => {
      const items = ids.map((id) => selectItem(state, id)).filter(Boolean);
      if (items.length === 0 && ids.length > 0) throw refusal('item_gone');
      outcomes = items.map((item) => applyRule(rule, item, context)).filter(Boolean);
      return outcomes.flatMap(({ changes }) => changes);
    }),
  );
  if (saved?.length > 0 && describe) {
    const { name, date } = saved[0].record;
    const message = describe({ count: outcomes.length, date: formatShortDay(date), name });
    dispatch(
      showToast(
        message,
        outcomes.map(({ undo }) => undo),
      ),
    );
  }
  return saved !== null;
};

const saying = (what) => (values) => t(`changed.${what}`, values);

export const markUsed = (ids) => applyToItems(ids, closing('used'), saying('used'));
export const markWasted = (ids) => applyToItems(ids, closing('wasted'), saying('wasted'));
export const deleteItems = (ids) => applyToItems(ids, deleting, saying('deleted'));
export const renewItems = (ids, options) => applyToItems(ids, renewing(options), saying('renewed'));
export const restoreItems = (ids) => applyToItems(ids, restoring, saying('restored'));
export const changeItems = (ids, fields, message) => applyToItems(ids, editing(fields), () => message);
export const editItem = (id, fields) => applyToItems([id], editing(fields));

export const stepItemQuantity = (id, delta) =>
  applyToItems([id], (item) => editing({ quantity: stepQuantity(item.quantity, delta) })(item));

export const undoChanges = (undos) => (dispatch) => {
  dispatch(toastHidden());
  const byItem = new Map(undos.map((undo) => [undo.id, undo]));
  function undoing({ id }) {
    const { fields, activityId } = byItem.get(id);
    return { action: 'edited', fields, undoes: activityId };
  }
  return dispatch(applyToItems([...byItem.keys()], undoing));
};

/** An id that exists already is skipped, so saving a form twice makes one item. */
export const createItems =
  (list, { source = 'manual', dismissRefused } = {}) =>
  async (dispatch) => {
    const build = (state, context) =>
      list
        .filter(({ id }) => !selectItem(state, id))
        .flatMap((fields) => withActivity(newItem(fields, source, context), 'created', context));
    return (await dispatch(saveChanges(build, { dismissRefused }))) !== null;
  };
