import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Card from '../components/Card.js';
import Row from '../components/Row.js';
import Screen from '../components/Screen.js';
import { selectFeatures } from '../redux/selectors.js';

export default function AddScreen({ navigation }) {
  const { t } = useTranslation();
  const { scans } = useSelector(selectFeatures);

  return (
    <Screen title={t('form.add.title')} back={false}>
      <Card padded={false}>
        <Row
          icon="create-outline"
          title={t('form.add.manual')}
          subtitle={t('form.add.manualHint')}
          onPress={() => navigation.navigate('ItemForm')}
        />
      </Card>
      <Card padded={false}>
        <Row
          icon="copy-outline"
          title={t('form.add.template')}
          subtitle={t('form.add.templateHint')}
          onPress={() => navigation.navigate('Templates')}
        />
      </Card>
      <Card padded={false}>
        <Row
          icon={scans ? 'scan-outline' : 'lock-closed-outline'}
          title={t('form.add.scan')}
          subtitle={t(scans ? 'form.add.scanHint' : 'form.add.scanLocked')}
          onPress={() => navigation.navigate(scans ? 'Scan' : 'Paywall')}
        />
      </Card>
    </Screen>
  );
}
