import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../components/Button.js';
import Card from '../components/Card.js';
import CardList from '../components/CardList.js';
import { confirm } from '../components/dialogs.js';
import EmptyState from '../components/EmptyState.js';
import IconButton from '../components/IconButton.js';
import Row from '../components/Row.js';
import Screen from '../components/Screen.js';
import { selectTemplates } from '../redux/selectors.js';
import { deleteTemplate } from '../redux/templateActions.js';
import { categoryIcon } from '../utils/icons.js';
import { templateSummary } from './form/templateSummary.js';

function TemplateCard({ template, navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { id, name, defaults } = template;

  async function remove() {
    const confirmed = await confirm({
      title: t('templates.confirmDelete.title', { name }),
      message: t('templates.confirmDelete.message'),
      confirmLabel: t('common.delete'),
      danger: true,
    });
    if (confirmed) dispatch(deleteTemplate(template));
  }

  return (
    <Card padded={false}>
      <Row
        icon={categoryIcon(defaults.category ?? '')}
        title={name}
        subtitle={templateSummary(template)}
        onPress={() => navigation.navigate('ItemForm', { templateId: id })}
        right={
          <>
            <IconButton
              icon="create-outline"
              label={t('templates.edit', { name })}
              onPress={() => navigation.navigate('TemplateForm', { id })}
            />
            <IconButton icon="trash-outline" label={t('templates.delete', { name })} onPress={remove} />
          </>
        }
      />
    </Card>
  );
}

export default function TemplatesScreen({ navigation }) {
  const { t } = useTranslation();
  const templates = useSelector(selectTemplates);
  const create = () => navigation.navigate('TemplateForm');

  return (
    <Screen
      title={t('templates.title')}
      scroll={false}
      footer={<Button icon="add" label={t('templates.create')} onPress={create} />}
    >
      <CardList
        data={templates}
        renderItem={({ item }) => <TemplateCard template={item} navigation={navigation} />}
        ListEmptyComponent={
          <EmptyState
            icon="copy-outline"
            title={t('templates.empty.title')}
            message={t('templates.empty.message')}
          />
        }
      />
    </Screen>
  );
}
