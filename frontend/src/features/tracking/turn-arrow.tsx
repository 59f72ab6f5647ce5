import type { DrivingStep } from '@humraah/contract';
import type { LucideIcon } from 'lucide-react-native';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowDownRight from 'lucide-react-native/icons/arrow-down-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpLeft from 'lucide-react-native/icons/arrow-up-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import CornerUpLeft from 'lucide-react-native/icons/corner-up-left';
import CornerUpRight from 'lucide-react-native/icons/corner-up-right';
import Flag from 'lucide-react-native/icons/flag';
import Redo2 from 'lucide-react-native/icons/redo-2';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/icon';

const ARROWS: Record<DrivingStep['turn'], LucideIcon> = {
  start: ArrowUp,
  straight: ArrowUp,
  slight_left: ArrowUpLeft,
  left: CornerUpLeft,
  sharp_left: ArrowDownLeft,
  slight_right: ArrowUpRight,
  right: CornerUpRight,
  sharp_right: ArrowDownRight,
  u_turn: Redo2,
  roundabout: RotateCw,
  arrive: Flag,
};

/** Rotating the redo icon makes a U-turn to the right, which is how traffic turns in India. */
const U_TURN_ROTATION = { transform: [{ rotate: '90deg' }] };

interface TurnArrowProps extends Pick<DrivingStep, 'turn'> {
  size: number;
}

export function TurnArrow({ turn, size }: TurnArrowProps): ReactElement {
  return (
    <View style={turn === 'u_turn' && U_TURN_ROTATION}>
      <Icon icon={ARROWS[turn]} size={size} color="bannerAccent" />
    </View>
  );
}
