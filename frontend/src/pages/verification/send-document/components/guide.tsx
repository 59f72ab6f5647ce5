import type { DocType } from '@humraah/contract';
import Scan from 'lucide-react-native/icons/scan';
import Sun from 'lucide-react-native/icons/sun';
import ZapOff from 'lucide-react-native/icons/zap-off';
import type { ReactElement } from 'react';
import { Circle, Path, Rect, Svg } from 'react-native-svg';

import { Column, MenuGroup, MenuRow, Text } from '@/components';
import { t } from '@/i18n';
import { useTheme } from '@/theme';

export function Guide({ docType }: { docType: DocType }): ReactElement {
  return (
    <>
      <Column gap="md" align="center">
        <FramedCard hasFace={docType !== 'vehicle_rc'} />
        <Text variant="bodyLarge" align="center">
          {t(`verification.send.which.${docType}`)}
        </Text>
      </Column>
      <MenuGroup>
        <MenuRow icon={Sun} tone="warning" label={t('verification.send.tips.flat')} />
        <MenuRow icon={Scan} tone="info" label={t('verification.send.tips.corners')} />
        <MenuRow icon={ZapOff} tone="seats" label={t('verification.send.tips.glare')} />
      </MenuGroup>
    </>
  );
}

/** Draws an ID card inside the corners of a viewfinder. */
function FramedCard({ hasFace }: { hasFace: boolean }): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg
      aria-hidden
      width={260}
      height={180}
      viewBox="0 0 260 180"
      fill="none"
      strokeLinecap="round"
    >
      <Path
        d="M4 40V24Q4 8 20 8H36M224 8H240Q256 8 256 24V40M256 140V156Q256 172 240 172H224M36 172H20Q4 172 4 156V140"
        stroke={colors.primary}
        strokeWidth={4}
      />
      <Rect
        x={22}
        y={26}
        width={216}
        height={128}
        rx={12}
        fill={colors.surface}
        stroke={colors.divider}
      />
      <Path d="M22 54V38Q22 26 34 26H226Q238 26 238 38V54Z" fill={colors.hero} />
      <Path
        d="M112 78H204M112 98H176M112 118H216M112 136H160"
        stroke={colors.divider}
        strokeWidth={8}
      />
      <Rect x={38} y={70} width={56} height={70} rx={8} fill={colors.primaryTint} />
      {hasFace ? (
        <>
          <Circle cx={66} cy={98} r={13} fill={colors.primary} />
          <Path d="M44 140a22 24 0 0 1 44 0Z" fill={colors.primary} />
        </>
      ) : (
        <Path d="M52 92H80M52 105H80M52 118H70" stroke={colors.primary} strokeWidth={5} />
      )}
    </Svg>
  );
}
