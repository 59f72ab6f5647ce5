import type { ComponentProps, ReactElement } from 'react';
import { Text } from './text';
import { useAnnouncement } from '@/hooks/use-announcement';

/** Text that a screen reader says when it appears or changes. */
export function AnnouncedText(
  props: ComponentProps<typeof Text> & { children: string },
): ReactElement {
  useAnnouncement(props.children);
  return <Text {...props} />;
}
