import { Image, type ImageSource } from 'expo-image';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { ResumableZoom } from 'react-native-zoom-toolkit';

import { Icon } from '@/components/icon';
import { Notice } from '@/components/notice';
import { Row } from '@/components/row';
import { Text } from '@/components/text';
import { t } from '@/i18n';
import { makeStyles } from '@/theme';

const MIN_SHARE_OF_SCREEN = 0.34;
const ROOM_FOR_THE_REST = 490;
/** A phone decodes an image at its laid-out size, so it is laid out larger to stay sharp when zoomed. */
const OVERSIZE = 2;

interface ZoomablePhotoProps {
  source: ImageSource | null;
  label: string;
}

/**
 * Shows a document at full width. Pass it as a Screen's `toolbar`, so that its gestures do not
 * conflict with scrolling.
 */
export function ZoomablePhoto({ source, label }: ZoomablePhotoProps): ReactElement {
  const styles = useStyles();
  const { width, height: screenHeight } = useWindowDimensions();
  const height = Math.max(screenHeight * MIN_SHARE_OF_SCREEN, screenHeight - ROOM_FOR_THE_REST);
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed) {
    const retry = { label: t('common.tryAgain'), onPress: () => setHasFailed(false) };
    return (
      <Notice
        tone="danger"
        message={t('common.loadFailed')}
        action={retry}
        style={styles.failure}
      />
    );
  }
  return (
    <View style={styles.mount}>
      <View style={[styles.frame, { width, height }]}>
        <ResumableZoom maxScale={4}>
          <View style={[styles.centred, { width, height }]}>
            {/* A document is never written to the phone's disk. */}
            <Image
              source={source}
              alt={label}
              contentFit="contain"
              cachePolicy="none"
              onError={() => setHasFailed(true)}
              style={[styles.shrunk, { width: width * OVERSIZE, height: height * OVERSIZE }]}
            />
          </View>
        </ResumableZoom>
      </View>
      <Row gap="xs" justify="center" style={styles.hint}>
        <Icon icon={ZoomIn} size={14} color="onBanner" />
        <Text variant="caption" color="onBanner">
          {t('profile.photo.zoomHint')}
        </Text>
      </Row>
    </View>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  mount: { backgroundColor: colors.banner },
  frame: { overflow: 'hidden' },
  centred: { alignItems: 'center', justifyContent: 'center' },
  shrunk: { transform: [{ scale: 1 / OVERSIZE }] },
  hint: { padding: spacing.sm },
  failure: { margin: spacing.lg, marginBottom: 0 },
}));
