import { t } from '@lingui/core/macro';
import { StackActions } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/src/components/buttons/Button';
import { DividedList } from '@/src/components/layout/DividedList';
import { Row } from '@/src/components/layout/Row';
import { ListRow } from '@/src/components/lists/ListRow';
import { Sheet } from '@/src/components/modals/Sheet';
import type { RootScreenProps } from '@/src/shared/navigation/routeParams';
import { SPACING } from '@/src/shared/theme/metrics';
import { ACTIONS, type Action } from './actions';
import { useTodayPlan } from './useTodayPlan';

export function MoreActionsScreen({ navigation }: RootScreenProps<'MoreActions'>): ReactElement {
  const { extraActionIds, toolIds } = useTodayPlan();
  const tools = toolIds.map((actionId) => ACTIONS[actionId]);
  const extraActions = extraActionIds.map((actionId) => ACTIONS[actionId]);

  function openAction({ destination }: Action): void {
    navigation.dispatch(StackActions.replace(destination.name, destination.params));
  }

  return (
    <Sheet title={t`More`}>
      {extraActions.length > 0 && (
        <Row style={styles.buttons}>
          {extraActions.map((action) => (
            <Button
              key={action.destination.name}
              label={t(action.label)}
              icon={action.icon}
              variant="secondary"
              isCompact
              onPress={() => openAction(action)}
              style={styles.button}
            />
          ))}
        </Row>
      )}
      <DividedList>
        {tools.map((tool) => (
          <ListRow
            key={tool.destination.name}
            icon={tool.icon}
            title={t(tool.label)}
            subtitle={tool.description && t(tool.description)}
            onPress={() => openAction(tool)}
          />
        ))}
      </DividedList>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { marginTop: SPACING.md },
  button: { flexGrow: 1, paddingHorizontal: SPACING.md },
});
