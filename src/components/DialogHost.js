import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import { COLUMN_WIDTH, makeStyles, RADIUS, SHADOW, SPACE } from '../theme/index.js';
import { useSignal } from '../utils/signal.js';
import { openDialogs } from './dialogs.js';

export default function DialogHost() {
  const { t } = useTranslation();
  const styles = useStyles();
  const dialogs = useSignal(openDialogs);
  const top = dialogs.at(-1);
  useEffect(() => () => openDialogs.set([]), []);

  if (!top) return null;
  return (
    <Modal
      transparent
      aria-label={top.props?.title ?? t('common.appName')}
      onRequestClose={() => top.close()}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={() => top.close()} />
        {dialogs.map(({ key, Body, props, close }) => (
          <View
            key={key}
            onAccessibilityEscape={() => close()}
            style={[styles.dialog, key !== top.key && styles.covered]}
          >
            <Body {...props} close={close} />
          </View>
        ))}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = makeStyles((colors) => ({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.scrim },
  dialog: {
    ...SHADOW.raised,
    width: '92%',
    maxWidth: COLUMN_WIDTH - SPACE.xl,
    maxHeight: '85%',
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
  },
  covered: { display: 'none' },
}));
