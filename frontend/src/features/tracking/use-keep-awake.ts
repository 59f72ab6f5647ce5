import { useEffect } from 'react';

import { device } from '@/device/current';

export function useKeepAwake(isOn = true): void {
  useEffect(() => (isOn ? device().keepAwake() : undefined), [isOn]);
}
