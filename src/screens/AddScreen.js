import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Card from '../components/Card.js';
import Icon from '../components/Icon';
import Row from '../components/Row.js';
import Screen from '../components/Screen.js';
import { selectFeatures } from '../redux/selectors.js';
import { useTheme } from '../theme/index.js';

export default function AddScreen({ navigation }) {
  const { t } = useTranslation();
  const colors = useTheme();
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
          icon="scan-outline"
          title={t('form.add.scan')}
          subtitle={t(scans ? 'form.add.scanHint' : 'form.add.scanLocked')}
          right={scans ? undefined : <Icon name="lock-closed-outline" size={20} color={colors.muted} />}
          onPress={() => navigation.navigate(scans ? 'Scan' : 'Paywall')}
        />
      </Card>
    </Screen>
  );
}
