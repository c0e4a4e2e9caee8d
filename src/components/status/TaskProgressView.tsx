import { t } from '@lingui/core/macro';
import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Button } from '@/src/components/buttons/Button';
import { AppText } from '@/src/components/text/AppText';
import { useAnnouncement } from '@/src/shared/hooks/useAnnouncement';
import { useTheme } from '@/src/shared/theme/useTheme';
import { StatusView } from './StatusView';

const RING_SIZE = 148;
const RING_WIDTH = 12;
const RING_RADIUS = (RING_SIZE - RING_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;
const RING_GEOMETRY = { cx: RING_SIZE / 2, cy: RING_SIZE / 2, r: RING_RADIUS, strokeWidth: RING_WIDTH };

interface TaskProgressViewProps {
  title: string;
  percent: number;
  onCancel: () => void;
}

/** Keeps the screen on while it is shown. At 100% the last step is running, which cannot be canceled. */
export function TaskProgressView({ title, percent, onCancel }: TaskProgressViewProps): ReactElement {
  const { colors } = useTheme();
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useAnnouncement(title);

  const ring = (
    <View
      accessible
      role="progressbar"
      aria-label={title}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.ring}
    >
      <View style={styles.arc}>
        <Svg aria-hidden width={RING_SIZE} height={RING_SIZE}>
          <Circle {...RING_GEOMETRY} fill={colors.surface} stroke={colors.progressTrack} />
          <Circle
            {...RING_GEOMETRY}
            fill="none"
            stroke={colors.accent}
            strokeLinecap="round"
            strokeDasharray={[(CIRCUMFERENCE * percent) / 100, CIRCUMFERENCE]}
          />
        </Svg>
      </View>
      <AppText variant="title">{`${percent}%`}</AppText>
    </View>
  );
  const isFinishing = percent === 100;
  return (
    <StatusView
      illustration={ring}
      title={title}
      message={isFinishing ? t`Almost done.` : t`Keep Tenmoon open until this is done.`}
    >
      <Button label={t`Cancel`} variant="secondary" isDisabled={isFinishing} onPress={onCancel} />
    </StatusView>
  );
}

const styles = StyleSheet.create({
  ring: { width: RING_SIZE, height: RING_SIZE, alignItems: 'center', justifyContent: 'center' },
  arc: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
