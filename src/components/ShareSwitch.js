import { useTranslation } from 'react-i18next';
import { Switch } from 'react-native';
import { useTheme } from '../theme/index.js';
import Card from './Card.js';
import Row from './Row.js';

export default function ShareSwitch({ value, mustStayPrivate, onChange }) {
  const { t } = useTranslation();
  const colors = useTheme();
  return (
    <Card padded={false}>
      <Row
        icon="people-outline"
        title={t('places.form.share')}
        subtitle={t(mustStayPrivate ? 'places.form.shareLast' : 'places.form.shareHint')}
        right={
          <Switch
            aria-label={t('places.form.share')}
            value={value}
            disabled={mustStayPrivate}
            onValueChange={onChange}
            trackColor={{ false: colors.outline, true: colors.brand }}
          />
        }
      />
    </Card>
  );
}
