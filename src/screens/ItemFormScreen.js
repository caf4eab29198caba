import { randomUUID } from 'expo-crypto';
import { memo, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../components/Button.js';
import Card from '../components/Card.js';
import DateField from '../components/DateField.js';
import Deferred from '../components/Deferred.js';
import { choose } from '../components/dialogs.js';
import EmptyState from '../components/EmptyState.js';
import PhotoField from '../components/PhotoField.js';
import Screen from '../components/Screen.js';
import TextField from '../components/TextField.js';
import { editsOf, readItemDraft, repeatOf } from '../domain/itemDraft.js';
import { createItems, editItem } from '../redux/itemActions.js';
import { keepPhoto } from '../redux/photoActions.js';
import { selectItem, selectTemplates } from '../redux/selectors.js';
import { askForReminders } from '../redux/slices/remindersSlice.js';
import { categoryIcon } from '../utils/icons.js';
import DetailFields from './form/DetailFields.js';
import FormScreen from './form/FormScreen.js';
import KindFields from './form/KindFields.js';
import NoRemindersNote from './form/NoRemindersNote.js';
import { templateSummary } from './form/templateSummary.js';
import useDraft from './form/useDraft.js';

/** Edits `item`, or without one makes a new item that starts from the fields in `known`. */
const ItemForm = memo(function ItemForm({ navigation, item, known, fromTemplate }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const templates = useSelector(selectTemplates);
  const form = useDraft({ known, item, read: readItemDraft });
  const [id] = useState(() => item?.id ?? randomUUID());
  const [source, setSource] = useState(fromTemplate ? 'template' : 'manual');
  const [newPhoto, setNewPhoto] = useState(null);

  async function applyTemplate() {
    const template = await choose({
      title: t('templates.choose'),
      options: templates.map((value) => ({
        value,
        label: value.name,
        subtitle: templateSummary(value),
        icon: categoryIcon(value.defaults.category ?? ''),
      })),
    });
    if (!template) return;
    const { name, date } = form.draft;
    form.change(form.prefilled({ ...template.defaults, name: name || template.defaults.name, date }));
    setSource('template');
  }

  function write(fields) {
    if (!item) return dispatch(createItems([{ id, ...fields }], { source }));
    const edits = editsOf(item, fields, form.touched);
    if (item.photoHandle && newPhoto && !newPhoto.bytes) edits.photoHandle = null;
    return Object.keys(edits).length === 0 || dispatch(editItem(id, edits));
  }

  async function save(fields) {
    if (!(await write(fields))) return false;
    if (newPhoto) await dispatch(keepPhoto(id, newPhoto.bytes));
    dispatch(askForReminders());
    return true;
  }

  return (
    <FormScreen
      title={t(item ? 'form.editTitle' : 'form.newTitle')}
      actions={
        !item &&
        templates.length > 0 && <Button kind="plain" label={t('form.add.template')} onPress={applyTemplate} />
      }
      form={form}
      changed={Boolean(newPhoto)}
      onSave={save}
      onSaved={() => (item ? navigation.goBack() : navigation.replace('ItemDetail', { id, justAdded: true }))}
    >
      <Card>
        <TextField
          {...form.textField('name')}
          placeholder={t('form.placeholders.name')}
          autoFocus={!known.name}
          returnKeyType="next"
          onSubmitEditing={() => form.focus('date')}
          submitBehavior="submit"
        />
        <DateField {...form.input('date')} autoFocus={Boolean(known.name) && !item} />
        <NoRemindersNote form={form} />
        <KindFields form={form} />
      </Card>
      <Deferred>
        <DetailFields form={form} />
        <Card>
          <PhotoField
            value={newPhoto ?? { handle: item?.photoHandle, itemId: item?.id }}
            onChange={setNewPhoto}
          />
        </Card>
      </Deferred>
    </FormScreen>
  );
});

export default function ItemFormScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { id, againId, templateId, spaceId, category, location } = route.params ?? {};
  // Deferred, so that a form which has just saved closes without being drawn again first.
  const item = useDeferredValue(useSelector((state) => selectItem(state, id)));
  const earlier = useSelector((state) => selectItem(state, againId));
  const template = useSelector(selectTemplates).find((candidate) => candidate.id === templateId);
  const known = useMemo(
    () => item ?? (earlier && repeatOf(earlier)) ?? template?.defaults ?? { spaceId, category, location },
    [item, earlier, template, spaceId, category, location],
  );

  if (id && !item) {
    return (
      <Screen title={t('form.editTitle')}>
        <EmptyState
          icon="help-circle-outline"
          title={t('form.gone.title')}
          message={t('form.gone.message')}
        />
      </Screen>
    );
  }
  return (
    <ItemForm
      key={item?.id ?? againId ?? templateId}
      navigation={navigation}
      item={item}
      known={known}
      fromTemplate={Boolean(template)}
    />
  );
}
