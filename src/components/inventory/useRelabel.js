import { useTranslation } from 'react-i18next';
import { useDispatch, useStore } from 'react-redux';
import { BUILT_IN_CATEGORIES } from '../../domain/labels.js';
import { labelsInUse } from '../../domain/suggestions.js';
import { changeItems } from '../../redux/itemActions.js';
import { selectActiveItems } from '../../redux/selectors.js';
import { present } from '../dialogs.js';
import LabelDialog from './LabelDialog.js';

/** Changes the category or location of many items. `askForLabel` resolves to undefined when cancelled. */
export default function useRelabel() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const store = useStore();

  /** The labels of other items, so that a rename can also change its own label's spelling. */
  function knownLabels(items, facet) {
    const ids = new Set(items.map((item) => item.id));
    const spaceIds = new Set(items.map((item) => item.spaceId));
    const others = selectActiveItems(store.getState()).filter(
      (item) => !ids.has(item.id) && (facet === 'category' || spaceIds.has(item.spaceId)),
    );
    return [...labelsInUse(others, facet), ...(facet === 'category' ? BUILT_IN_CATEGORIES : [])];
  }

  const askForLabel = (items, facet, wording) =>
    present(LabelDialog, { ...wording, facet, known: knownLabels(items, facet) });

  function setLabel(items, facet, label) {
    const ids = items.map((item) => item.id);
    const message = t(`inventory.${label ? 'labelled' : 'unlabelled'}.${facet}`, { label });
    return dispatch(changeItems(ids, { [facet]: label }, message));
  }

  return { askForLabel, setLabel };
}
