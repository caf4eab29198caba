import { useTranslation } from 'react-i18next';
import Choice from '../../components/Choice.js';
import SelectField from '../../components/SelectField.js';
import { KINDS, RENEWAL_PERIODS } from '../../domain/choices.js';

export default function KindFields({ form }) {
  const { t } = useTranslation();
  const { kind, renewalPeriod } = form.draft;
  return (
    <>
      <Choice
        {...form.field('kind')}
        options={KINDS.map((value) => ({ value, label: t(`kind.${value}`) }))}
      />
      {kind === 'renewal' && (
        <SelectField
          {...form.field('renewalPeriod')}
          options={RENEWAL_PERIODS.map((value) => ({ value, label: t(`period.${value}`) }))}
          hint={renewalPeriod === 'none' ? t('form.periodHint') : undefined}
        />
      )}
    </>
  );
}
