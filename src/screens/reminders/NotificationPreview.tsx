import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { NightPanel } from '@/src/components/cards/NightPanel';
import { AppText } from '@/src/components/text/AppText';
import { Icon } from '@/src/components/text/Icon';
import { RADIUS, SPACING } from '@/src/shared/theme/metrics';
import { useTheme } from '@/src/shared/theme/useTheme';

/** Shows how little a reminder says on a lock screen. */
export function NotificationPreview(): ReactElement {
  const { colors } = useTheme();
  return (
    <NightPanel style={styles.panel}>
      <View style={[styles.notification, { backgroundColor: colors.panelTrack }]}>
        <Icon name="moon-waning-crescent" size={28} color="moonlight" />
        <View style={styles.text}>
          <AppText variant="label" color="onPanel">{t`Appointment tomorrow`}</AppText>
          <AppText variant="caption" color="onPanel">{t`Tap for the details.`}</AppText>
        </View>
      </View>
      <AppText variant="caption" color="onPanelSecondary">
        {t`Reminders come from this phone alone, and show nothing private on your lock screen.`}
      </AppText>
    </NightPanel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.md },
  notification: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
  },
  text: { flex: 1 },
});
