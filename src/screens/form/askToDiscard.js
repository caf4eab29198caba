import { confirm } from '../../components/dialogs.js';
import { t } from '../../i18n/index.js';

export const askToDiscard = () =>
  confirm({
    title: t('form.leave.title'),
    message: t('form.leave.message'),
    confirmLabel: t('form.leave.confirm'),
    danger: true,
  });
