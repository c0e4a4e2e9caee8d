import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/src/components/buttons/Button';
import { ActionFooter } from '@/src/components/layout/ActionFooter';
import { formatFailure } from '@/src/shared/errors/formatFailure';
import { useTheme } from '@/src/shared/theme/useTheme';
import { FieldError } from './FieldError';
import { SaveError } from './SaveError';

interface SaveFooterProps {
  onSave: () => void;
  isBusy: boolean;
  saveError: Error | null;
  deleteError?: Error | null;
  /** Another message that must be in view when Save is pressed. */
  problem?: string;
}

/** A Save button that stays above the keyboard, within reach of a thumb. The iOS decimal keypad has no return key. */
export function SaveFooter({
  onSave,
  isBusy,
  saveError,
  deleteError,
  problem,
}: SaveFooterProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <View testID="save-footer" style={{ backgroundColor: colors.background }}>
        <ActionFooter>
          <FieldError message={problem} />
          <SaveError error={saveError} />
          <FieldError message={deleteError && formatFailure(t`This couldn’t be deleted.`, deleteError)} />
          <Button label={t`Save`} isBusy={isBusy} onPress={onSave} />
        </ActionFooter>
      </View>
    </KeyboardStickyView>
  );
}
