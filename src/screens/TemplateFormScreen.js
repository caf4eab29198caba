import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import Card from '../components/Card.js';
import TextField from '../components/TextField.js';
import { readTemplateDraft } from '../domain/itemDraft.js';
import { selectItem, selectTemplates } from '../redux/selectors.js';
import { saveTemplate } from '../redux/templateActions.js';
import DetailFields from './form/DetailFields.js';
import FormScreen from './form/FormScreen.js';
import KindFields from './form/KindFields.js';
import useDraft from './form/useDraft.js';

/** Edits the template `id`, or makes a new one: blank, or from the item `itemId`. */
export default function TemplateFormScreen({ navigation, route }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { id, itemId } = route.params ?? {};
  const item = useSelector((state) => selectItem(state, itemId));
  const template = useSelector(selectTemplates).find((candidate) => candidate.id === id);
  const title = (template ?? item)?.name ?? '';
  const form = useDraft({
    known: template?.defaults ?? item ?? {},
    extra: { title },
    read: readTemplateDraft,
  });

  const save = (fields) =>
    (template && form.touched.length === 0) || dispatch(saveTemplate({ id: template?.id, ...fields }));

  return (
    <FormScreen
      title={t(template ? 'templates.editTitle' : 'templates.newTitle')}
      form={form}
      onSave={save}
      onSaved={navigation.goBack}
    >
      <Card>
        <TextField {...form.textField('title')} autoFocus={!title} />
        <TextField
          {...form.textField('name')}
          label={t('templates.itemName')}
          hint={t('templates.itemNameHint')}
        />
        <KindFields form={form} />
      </Card>
      <DetailFields form={form} />
    </FormScreen>
  );
}
