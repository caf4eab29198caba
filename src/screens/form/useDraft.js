import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { isSame } from '../../domain/isSame.js';
import { draftOf, offsetsFor, TEXT_LIMITS, touchedIn } from '../../domain/itemDraft.js';
import { BUILT_IN_CATEGORIES } from '../../domain/labels.js';
import { LIMITS } from '../../domain/limits.js';
import { labelsInUse } from '../../domain/suggestions.js';
import { canWriteIn } from '../../domain/tiers.js';
import { locale } from '../../i18n/format.js';
import {
  selectActiveItems,
  selectDefaultSpace,
  selectProfile,
  selectSettings,
  selectSpaces,
  selectSynced,
  selectToday,
} from '../../redux/selectors.js';

const selectSyncedItems = (state) => ({ synced: selectSynced(state), items: selectActiveItems(state) });

/** An item does not suggest its own labels, or its spelling could never be corrected. */
function useLabels(itemId, spaceId) {
  // Read once the first sync has brought the items, and not again at every change.
  const items = useSelector(selectSyncedItems, (a, b) => a.synced === b.synced).items;
  return useMemo(() => {
    const others = items.filter(({ id }) => id !== itemId);
    const inSpace = others.filter((item) => item.spaceId === spaceId);
    return {
      categories: [...labelsInUse(others, 'category'), ...BUILT_IN_CATEGORIES],
      locations: labelsInUse(inSpace, 'location'),
      units: labelsInUse(items, 'unit'),
    };
  }, [items, itemId, spaceId]);
}

/**
 * The state of an item's or a template's form. It starts from the fields in `known`, and `read` validates it.
 * `item` is the item that is being edited, if any; `extra` holds fields that an item lacks.
 */
export default function useDraft({ known, read, item, extra }) {
  const { t } = useTranslation();
  const today = useSelector(selectToday);
  const profile = useSelector(selectProfile);
  const { defaultOffsets } = useSelector(selectSettings);
  const defaultSpaceId = useSelector(selectDefaultSpace)?.id;
  const spaces = useSelector(selectSpaces).filter(
    (space) => canWriteIn(space, profile) || space.id === item?.spaceId,
  );
  const spaceIds = spaces.map(({ id }) => id);
  const prefilled = (fields) => draftOf(fields, { spaceIds, defaultSpaceId, defaultOffsets, locale });

  // Defaults are read afresh, because a form can be open before the first sync has brought them.
  const [opened] = useState({ known, extra });
  const [entered, setEntered] = useState({});
  const start = { ...prefilled(opened.known), ...opened.extra };
  const draft = { ...start, ...entered };
  const [problems, setProblems] = useState({});
  const offsetsChosen = useRef(Boolean(known.reminderOffsets));
  const inputs = useRef({});
  const labels = useLabels(item?.id, draft.spaceId);

  function change(changes) {
    offsetsChosen.current ||= 'reminderOffsets' in changes;
    const following = 'category' in changes &&
      !offsetsChosen.current && { reminderOffsets: offsetsFor(changes.category, defaultOffsets) };
    setEntered((current) => ({ ...current, ...changes, ...following }));
    setProblems((shown) => Object.fromEntries(Object.entries(shown).filter(([name]) => !(name in changes))));
  }

  const focus = (name) => inputs.current[name]?.focus();

  /** The fields to save, or undefined after showing what is wrong. */
  function validate() {
    const { fields, problems: found = {} } = read(draft, { today, locale, spaceIds, ...labels });
    if (!isSame(found, problems)) setProblems(found);
    focus(Object.keys(found)[0]);
    return fields;
  }

  const errorOf = (name) =>
    problems[name] &&
    t([`form.problems.${name}.${problems[name]}`, `problem.${problems[name]}`], {
      ...LIMITS,
      max: TEXT_LIMITS[name],
    });

  const field = (name) => ({
    label: t(`form.fields.${name}`),
    value: draft[name],
    error: errorOf(name),
    onChange: (value) => change({ [name]: value }),
  });

  const input = (name) => ({ ...field(name), ref: (node) => void (inputs.current[name] = node) });

  function textField(name) {
    const { onChange, ...props } = input(name);
    return { ...props, onChangeText: onChange };
  }

  return {
    draft,
    touched: touchedIn(draft, start),
    faulty: Object.keys(problems),
    spaces,
    labels,
    change,
    prefilled,
    validate,
    focus,
    field,
    input,
    textField,
  };
}
