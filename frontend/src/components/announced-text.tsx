import type { ComponentProps, ReactElement } from 'react';
import { Text } from './text';
import { useAnnouncement } from '@/hooks/use-announcement';

/** A screen reader says this text when it appears or changes. */
export function AnnouncedText(
  props: ComponentProps<typeof Text> & { children: string },
): ReactElement {
  useAnnouncement(props.children);
  return <Text {...props} />;
}
