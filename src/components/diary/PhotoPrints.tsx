import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/src/components/cards/Card';
import { Icon, type IconName } from '@/src/components/text/Icon';
import { SPACING } from '@/src/shared/theme/metrics';
import { useTheme } from '@/src/shared/theme/useTheme';

interface PhotoPrintsProps {
  backIcon: IconName;
  frontIcon: IconName;
}

/** Two overlapping instant prints, for the diary's empty states. */
export function PhotoPrints({ backIcon, frontIcon }: PhotoPrintsProps): ReactElement {
  const { colors } = useTheme();
  const pictureStyle = [styles.picture, { backgroundColor: colors.surfaceTint }];
  return (
    <View style={styles.prints}>
      <Card style={[styles.print, styles.backPrint]}>
        <View style={pictureStyle}>
          <Icon name={backIcon} size={52} />
        </View>
      </Card>
      <Card style={[styles.print, styles.frontPrint]}>
        <View style={pictureStyle}>
          <Icon name={frontIcon} size={56} color="decorative" />
        </View>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  prints: { flexDirection: 'row', paddingVertical: SPACING.md },
  print: { padding: SPACING.sm, paddingBottom: 28, borderRadius: SPACING.sm },
  backPrint: { transform: [{ rotate: '-9deg' }] },
  frontPrint: { marginLeft: -28, marginTop: SPACING.xs, transform: [{ rotate: '8deg' }] },
  picture: {
    width: 108,
    height: 108,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SPACING.xs,
  },
});
