import { Column, IconButton, Row, Text } from '@humraah/frontend/src/components';
import { makeStyles } from '@humraah/frontend/src/theme';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface PanelProps {
  title: string;
  testID: string;
  onClose: () => void;
  children: ReactNode;
}

/** Lies over the whole app, its sheets included, as the phone's own dialogs do. */
export function Panel({ title, testID, onClose, children }: PanelProps): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <Modal transparent statusBarTranslucent onRequestClose={onClose}>
      <View style={styles.scrim}>
        <Pressable accessible={false} onPress={onClose} style={styles.outside} />
        <View testID={testID} style={styles.panel}>
          <Row justify="space-between" style={styles.heading}>
            <Text role="heading" variant="headline">
              {title}
            </Text>
            <IconButton icon={X} label="Close" onPress={onClose} />
          </Row>
          <ScrollView contentContainerStyle={{ paddingBottom: bottom }}>
            <Column gap="lg" style={styles.content}>
              {children}
            </Column>
          </ScrollView>
        </View>
      </View>
    </Modal>
  );
}

const useStyles = makeStyles(({ colors, radii, spacing }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  outside: { flex: 1, outlineWidth: 0 },
  panel: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 480,
    maxHeight: '88%',
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: colors.page,
  },
  heading: { paddingTop: spacing.md, paddingLeft: spacing.lg, paddingRight: spacing.sm },
  content: { padding: spacing.lg, paddingTop: spacing.sm },
}));
