import { View } from 'react-native';
import { t } from '../i18n/index.js';
import { SPACE } from '../theme/index.js';
import { createSignal } from '../utils/signal.js';
import { useFirstFew } from '../utils/useFirstFew.js';
import Button from './Button.js';
import DialogFrame from './DialogFrame.js';
import Row from './Row.js';

// One modal shows the top of this stack, because iOS cannot present two side by side.
export const openDialogs = createSignal([]);
let opened = 0;

/** Shows `Body` with a `close(result)` prop. Resolves to the result, or undefined when dismissed. */
export function present(Body, props) {
  return new Promise((resolve) => {
    const key = (opened += 1);
    function close(result) {
      resolve(result);
      // A dialog that follows this one joins the stack first, since iOS may not present while it dismisses.
      setTimeout(() => openDialogs.set(openDialogs.get().filter((dialog) => dialog.key !== key)));
    }
    openDialogs.set([...openDialogs.get(), { key, Body, props, close }]);
  });
}

function Confirmation({ title, message, confirmLabel, danger, close }) {
  const footer = (
    <>
      <Button kind={danger ? 'danger' : 'primary'} label={confirmLabel} onPress={() => close(true)} />
      <Button kind="plain" label={t('common.cancel')} onPress={() => close(false)} />
    </>
  );
  return <DialogFrame title={title} message={message} footer={footer} />;
}

const FIRST_OPTIONS = 20;

function Options({ title, message, options, close }) {
  const { shown, showMore } = useFirstFew(options, FIRST_OPTIONS);
  const footer = <Button kind="plain" label={t('common.cancel')} onPress={() => close()} />;
  return (
    <DialogFrame title={title} message={message} footer={footer}>
      <View style={{ marginHorizontal: -SPACE.lg }}>
        {shown.map(({ value, label, ...row }, index) => (
          <Row key={index} title={label} onPress={() => close(value)} {...row} />
        ))}
        {showMore && <Button kind="plain" label={t('common.showMore')} onPress={showMore} />}
      </View>
    </DialogFrame>
  );
}

export const confirm = async (props) => (await present(Confirmation, props)) === true;

export const choose = (props) => present(Options, props);
