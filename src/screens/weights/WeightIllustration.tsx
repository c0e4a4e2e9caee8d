import type { ReactElement } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useTheme } from '@/src/shared/theme/useTheme';
import type { WeightSubject } from '@/src/shared/weights/weightRecord';

interface WeightIllustrationProps {
  subject: WeightSubject;
}

/** Bathroom scales for the mother, and a growth curve on a scan monitor for the baby. */
export function WeightIllustration({ subject }: WeightIllustrationProps): ReactElement {
  const { colors } = useTheme();
  const lineProps = { fill: 'none', strokeLinecap: 'round', strokeWidth: 3 } as const;
  const bodyProps = { fill: colors.surface, stroke: colors.progressTrack, strokeWidth: 3 };
  return (
    <Svg aria-hidden width={200} height={170} viewBox="0 0 200 170">
      <Circle cx={100} cy={85} r={82} fill={colors.surfaceTint} />
      <Circle cx={14} cy={42} r={5} fill={colors.decorative} />
      <Circle cx={190} cy={124} r={7} fill={colors.progressTrack} />
      <Circle cx={182} cy={30} r={3} fill={colors.decorative} />
      {subject === 'mother' ? (
        <>
          <Rect {...bodyProps} x={48} y={33} width={104} height={104} rx={26} />
          <Path d="M70 78a30 30 0 0 1 60 0Z" fill={colors.surfaceTint} />
          <Path {...lineProps} d="M80 66l4 2M89 57l2 4M100 54v4M120 66l-4 2" stroke={colors.decorative} />
          <Path {...lineProps} d="M100 78l10-18" stroke={colors.accent} />
          <Circle cx={100} cy={78} r={5} fill={colors.accent} />
          <Rect x={68} y={92} width={22} height={32} rx={11} fill={colors.progressTrack} />
          <Rect x={110} y={92} width={22} height={32} rx={11} fill={colors.progressTrack} />
        </>
      ) : (
        <>
          <Path {...lineProps} d="M100 124v14M80 139h40" stroke={colors.progressTrack} strokeWidth={6} />
          <Rect {...bodyProps} x={40} y={38} width={120} height={86} rx={18} />
          <Path d="M56 101Q108 94 134 50L146 70Q112 110 56 109Z" fill={colors.successTint} />
          <Path {...lineProps} d="M60 105Q108 101 136 66" stroke={colors.accent} />
          <Circle {...bodyProps} cx={60} cy={105} r={4} stroke={colors.accent} />
          <Circle {...bodyProps} cx={103} cy={93} r={4} stroke={colors.accent} />
          <Path d="M136 74c-16-10-9-23 0-15c9-8 16 5 0 15Z" fill={colors.accent} />
        </>
      )}
    </Svg>
  );
}
