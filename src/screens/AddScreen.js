import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Card from '../components/Card.js';
import Row from '../components/Row.js';
import Screen from '../components/Screen.js';
import { selectFeatures, selectProfile } from '../redux/selectors.js';

export default function AddScreen({ navigation }) {
  const { t } = useTranslation();
  // Until the first sync brings the plan, Scan opens and waits for it.
  const planKnown = Boolean(useSelector(selectProfile));
  const locked = !useSelector(selectFeatures).scans && planKnown;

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
          icon={locked ? 'lock-closed-outline' : 'scan-outline'}
          title={t('form.add.scan')}
          subtitle={t(locked ? 'form.add.scanLocked' : 'form.add.scanHint')}
          onPress={() => navigation.navigate(locked ? 'Paywall' : 'Scan')}
        />
      </Card>
    </Screen>
  );
}
