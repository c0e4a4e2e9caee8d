import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/src/components/buttons/Button';
import { Card } from '@/src/components/cards/Card';
import { AppText } from '@/src/components/text/AppText';
import { useSetRevealed } from '@/src/shared/outcome/useOutcome';
import { usePregnancyPolicy } from '@/src/shared/pregnancy/usePregnancy';
import { SPACING } from '@/src/shared/theme/metrics';

/** After a loss, offers what the policy hides. Render it where there is something to show. */
export function RevealCard(): ReactElement | null {
  const { arePhotosVisible } = usePregnancyPolicy();
  const setRevealed = useSetRevealed();

  if (arePhotosVisible) return null;
  return (
    <Card style={styles.card}>
      <AppText variant="caption" color="textSecondary" style={styles.message}>
        {t`Photos and scan measurements are put away, and stay safe.`}
      </AppText>
      <Button label={t`Show`} variant="secondary" isCompact onPress={() => setRevealed(true)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.md },
  message: { flex: 1 },
});
