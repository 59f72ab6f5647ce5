import type { ComponentProps, ReactElement } from 'react';
import { useAnnouncement } from '@/hooks/use-announcement';
import { Text } from './text';

/** A screen reader says this text when it appears or changes. */
export function AnnouncedText(
  props: ComponentProps<typeof Text> & { children: string },
): ReactElement {
  useAnnouncement(props.children);
  return <Text {...props} />;
}
