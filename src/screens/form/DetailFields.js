import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import OffsetsField from '../../components/OffsetsField.js';
import SelectField from '../../components/SelectField.js';
import TextField from '../../components/TextField.js';
import { PRIORITIES } from '../../domain/choices.js';
import { categoryIcon } from '../../utils/icons.js';
import AmountFields from './AmountFields.js';
import LabelField from './LabelField.js';

/** The optional fields that an item and a template share. */
export default function DetailFields({ form }) {
  const { t } = useTranslation();
  const { draft, labels } = form;
  const [unfolded, setUnfolded] = useState(false);
  if (!unfolded && (draft.notes !== '' || draft.priority !== 'normal')) setUnfolded(true);

  const spaceOptions = form.spaces.map(({ id, name }) => ({ value: id, label: name }));
  if (draft.spaceId && !spaceOptions.some(({ value }) => value === draft.spaceId)) {
    spaceOptions.unshift({ value: draft.spaceId, label: '' });
  }

  return (
    <>
      <Card>
        <LabelField
          {...form.input('category')}
          known={labels.categories}
          iconOf={categoryIcon}
          placeholder={t('form.placeholders.category')}
        />
        <SelectField {...form.field('spaceId')} options={spaceOptions} />
        <LabelField
          {...form.input('location')}
          known={labels.locations}
          placeholder={t('form.placeholders.location')}
        />
        <AmountFields form={form} />
      </Card>
      <Card>
        <OffsetsField {...form.field('reminderOffsets')} />
      </Card>
      {unfolded ? (
        <Card>
          <SelectField
            {...form.field('priority')}
            options={PRIORITIES.map((value) => ({ value, label: t(`priority.${value}`) }))}
          />
          <TextField {...form.textField('notes')} multiline />
        </Card>
      ) : (
        <Button kind="plain" icon="chevron-down" label={t('form.more')} onPress={() => setUnfolded(true)} />
      )}
    </>
  );
}
