import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a screen reader say this. `aria-live` won't do: iOS ignores it, and so does Text. */
export function announce(words: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(words, { queue: true });
}

/** Says the words when they appear or change, unless another screen is in front. */
export function useAnnouncement(words: string | null | undefined): void {
  const navigation = useContext(NavigationContext);
  const isInFront = useEffectEvent(() => navigation?.isFocused() ?? true);
  useEffect(() => {
    if (words && isInFront()) announce(words);
  }, [words]);
}
