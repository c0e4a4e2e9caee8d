import { t } from '@lingui/core/macro';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/src/components/cards/Card';
import { AppText } from '@/src/components/text/AppText';
import { Footnote } from '@/src/components/text/Footnote';
import { formatByteCount } from '@/src/shared/backup/backupText';
import type { ExportedFile } from '@/src/shared/backup/exportedFile';
import { PHOTO_TYPE } from '@/src/shared/diary/diaryRecords';
import { SPACING } from '@/src/shared/theme/metrics';

interface ExportedFileCardProps {
  file: ExportedFile;
  children?: ReactNode;
}

export function ExportedFileCard({ file, children }: ExportedFileCardProps): ReactElement {
  const { fileName, byteCount, missingPhotoCount } = file;
  const missingPhotos = PHOTO_TYPE.formatCount(missingPhotoCount);
  return (
    <Card style={styles.card}>
      <AppText variant="captionLabel" align="center" maxScale={1.4}>
        {fileName}
      </AppText>
      <Footnote text={formatByteCount(byteCount)} />
      {missingPhotoCount > 0 && (
        <AppText variant="captionLabel" color="accent" align="center">
          {t`Left out: ${missingPhotos} that this phone no longer has.`}
        </AppText>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, marginBottom: SPACING.md },
});
