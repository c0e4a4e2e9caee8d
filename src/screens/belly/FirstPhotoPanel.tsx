import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { NightPanel } from '@/src/components/cards/NightPanel';
import { AppText } from '@/src/components/text/AppText';
import { SPACING } from '@/src/shared/theme/metrics';
import { useTheme } from '@/src/shared/theme/useTheme';

/** The drawing's share of the window's height. */
const HEIGHT_FRACTION = 0.38;

const VIEWFINDER_PATH =
  'M4 34V18Q4 4 18 4H34M146 4H162Q176 4 176 18V34M176 206V222Q176 236 162 236H146M34 236H18Q4 236 4 222V206';
const BODY_PATH =
  'M76 62C64 68 60 82 62 100C64 116 70 126 67 140C64 152 54 162 56 180C57 194 62 206 62 222H110C110 210 110 198 108 186C126 182 138 168 137 151C136 134 123 122 107 116C113 110 114 101 108 93C103 86 96 78 91 64Z';
const NECK_PATH = 'M78 48H90L92 68H75Z';
const ARM_PATH = 'M78 82C74 104 76 124 82 142C88 158 100 170 116 174';

/** A figure in profile inside a viewfinder, shown before the first photo. */
export function FirstPhotoPanel(): ReactElement {
  const { colors } = useTheme();
  const height = useWindowDimensions().height * HEIGHT_FRACTION;
  return (
    <NightPanel style={styles.panel}>
      <View>
        <Svg aria-hidden width="100%" height={height} viewBox="0 0 180 240">
          <Path
            d={VIEWFINDER_PATH}
            fill="none"
            stroke={colors.moonlight}
            strokeWidth={2}
            strokeLinecap="round"
          />
          <Path d={NECK_PATH} fill={colors.moonlight} />
          <Circle cx={66} cy={27} r={8} fill={colors.outline} />
          <Circle cx={83} cy={35} r={17} fill={colors.outline} />
          <Circle cx={88} cy={41} r={13} fill={colors.moonlight} />
          <Path d={BODY_PATH} fill={colors.decorative} />
          <Path d={ARM_PATH} fill="none" stroke={colors.moonlight} strokeWidth={11} strokeLinecap="round" />
        </Svg>
      </View>
      <AppText variant="heading" color="onPanel" align="center">{t`Your first belly photo`}</AppText>
    </NightPanel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.md },
});
