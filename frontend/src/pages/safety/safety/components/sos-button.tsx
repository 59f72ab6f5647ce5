import Siren from 'lucide-react-native/icons/siren';
import { useState, type ReactElement } from 'react';
import { Pressable } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { Column, ConfirmDialog, IconTile, Row, Text } from '@/components';
import { t } from '@/i18n';
import { useStyles } from '../safety.style';

const HOLD_MS = 1200;
/** The bar shows how long is left to hold, so it must not jump to its end for reduced motion. */
const FILLING = { duration: HOLD_MS, easing: Easing.linear, reduceMotion: ReduceMotion.Never };

interface SosButtonProps {
  /** Says who will be told. */
  caption: string;
  onSend: () => void;
}

/** A hold sends at once. A tap asks first, which is how a screen reader or a shaking hand sends it. */
export function SosButton({ caption, onSend }: SosButtonProps): ReactElement {
  const styles = useStyles();
  const [isAsking, setIsAsking] = useState(false);
  const heldShare = useSharedValue(0);
  const filled = useAnimatedStyle(() => ({ width: `${heldShare.get() * 100}%` }));

  return (
    <>
      <Pressable
        role="button"
        delayLongPress={HOLD_MS}
        onPressIn={() => heldShare.set(withTiming(1, FILLING))}
        onPressOut={() => heldShare.set(0)}
        onLongPress={() => onSend()}
        onPress={() => setIsAsking(true)}
        style={styles.sos}
      >
        <Animated.View style={[styles.sosFill, filled]} />
        <Row gap="lg" style={styles.sosContent}>
          <IconTile icon={Siren} tone="danger" size={56} round solid />
          <Column grow>
            <Text variant="headline" color="danger" selectable={false}>
              {t('sos.hold')}
            </Text>
            <Text selectable={false}>{caption}</Text>
          </Column>
        </Row>
      </Pressable>
      <ConfirmDialog
        visible={isAsking}
        destructive
        icon={Siren}
        title={t('sos.question')}
        message={caption}
        confirmLabel={t('sos.send')}
        onConfirm={onSend}
        onCancel={() => setIsAsking(false)}
      />
    </>
  );
}
