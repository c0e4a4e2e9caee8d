import { t } from '@lingui/core/macro';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/src/components/cards/Card';
import { ListRow } from '@/src/components/lists/ListRow';
import { AppText } from '@/src/components/text/AppText';
import { Icon } from '@/src/components/text/Icon';
import { SPACING } from '@/src/shared/theme/metrics';

interface LicenseCardProps {
  name: string;
  license: string;
  text: string;
}

export function LicenseCard({ name, license, text }: LicenseCardProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Card style={styles.card}>
      <ListRow
        title={name}
        subtitle={license}
        accessibilityLabel={isExpanded ? t`Hide the license of ${name}` : t`Show the license of ${name}`}
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={20} color="textSecondary" />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <AppText variant="caption" color="textSecondary" style={styles.text}>
          {text}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 0 },
  text: { paddingBottom: SPACING.lg },
});
