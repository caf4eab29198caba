import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import { undoChanges } from '../redux/itemActions.js';
import { toastHidden } from '../redux/slices/toastSlice.js';
import { makeStyles, RADIUS, SHADOW, SPACE } from '../theme/index.js';
import { useSignal } from '../utils/signal.js';
import AppText from './AppText.js';
import { barsHeight } from './ScreenFooter.js';
import Tappable from './Tappable.js';

const SHOWN_MS = 7000;

export default function ToastHost() {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useDispatch();
  const bottom = useSafeAreaInsets().bottom + useSignal(barsHeight) + SPACE.md;
  const toast = useSelector((state) => state.toast);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => dispatch(toastHidden()), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast, dispatch]);

  if (!toast) return null;
  return (
    <View role="status" style={[styles.toast, { bottom }]}>
      <AppText tone="onInverse" style={styles.message}>
        {toast.message}
      </AppText>
      {toast.undo && (
        <Tappable
          label={t('common.undo')}
          onPress={() => dispatch(undoChanges(toast.undo))}
          style={styles.undo}
        >
          <AppText variant="label" tone="inverseAction">
            {t('common.undo')}
          </AppText>
        </Tappable>
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  toast: {
    ...SHADOW.raised,
    position: 'absolute',
    left: SPACE.lg,
    right: SPACE.lg,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: colors.inverse,
    pointerEvents: 'box-none',
  },
  message: { flex: 1, minWidth: 0, padding: SPACE.md, pointerEvents: 'none' },
  undo: { justifyContent: 'center', paddingHorizontal: SPACE.lg },
}));
