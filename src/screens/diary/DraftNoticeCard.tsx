import { msg, t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/src/components/cards/Card';
import { AppText } from '@/src/components/text/AppText';
import { Icon } from '@/src/components/text/Icon';
import type { DiaryEdit } from '@/src/shared/diary/loadDiaryEdit';
import { SPACING } from '@/src/shared/theme/metrics';
import { useTheme } from '@/src/shared/theme/useTheme';

const MESSAGES = {
  resumed: msg`Your draft is back, just as you left it.`,
  conflicting: msg`A restored backup changed this entry, so your draft will be saved beside it. Photos that the entry has stay with it.`,
};

interface DraftNoticeCardProps {
  draftStatus: Exclude<DiaryEdit['draftStatus'], 'none'>;
}

export function DraftNoticeCard({ draftStatus }: DraftNoticeCardProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Card style={[styles.card, { backgroundColor: colors.surfaceTint }]}>
      <Icon name="history" size={20} />
      <AppText variant="caption" style={styles.message}>
        {t(MESSAGES[draftStatus])}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: SPACING.sm, paddingVertical: SPACING.md },
  message: { flex: 1 },
});
