import { t } from '@lingui/core/macro';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '@/src/components/buttons/Button';
import { Chip } from '@/src/components/buttons/Chip';
import { Card } from '@/src/components/cards/Card';
import { CallButton } from '@/src/components/care/CallButton';
import { SaveFooter } from '@/src/components/fields/SaveFooter';
import { FormTextField } from '@/src/components/forms/FormTextField';
import { useRecordEditor } from '@/src/components/forms/useRecordEditor';
import { ScreenHeader } from '@/src/components/headers/ScreenHeader';
import { Row } from '@/src/components/layout/Row';
import { ScrollContent } from '@/src/components/layout/ScrollContent';
import { QueryFallback } from '@/src/components/status/QueryFallback';
import { createTextSchema } from '@/src/shared/forms/formRules';
import { BAG_CATEGORIES } from '@/src/shared/hospitalBag/bagItemRecord';
import {
  formatBagItemTitle,
  MAX_BAG_ITEM_LENGTH,
  type BagItemFields,
} from '@/src/shared/hospitalBag/bagList';
import { BAG_CATEGORY_NAMES } from '@/src/shared/hospitalBag/bagSuggestions';
import { useHospitalBag, useRemoveBagItem, useSaveBagItem } from '@/src/shared/hospitalBag/useHospitalBag';
import type { RootScreenProps } from '@/src/shared/navigation/routeParams';
import { usePregnancy } from '@/src/shared/pregnancy/usePregnancy';

export function BagItemEditorScreen({ route }: RootScreenProps<'BagItemEditor'>): ReactElement {
  const { query, items } = useHospitalBag();
  const { itemId } = route.params;
  return (
    <>
      <ScreenHeader title={itemId ? t`Item` : t`New item`} exit="close" actions={<CallButton />} />
      {items ? (
        <BagItemForm initialItem={items.find(({ id }) => id === itemId)} />
      ) : (
        <QueryFallback query={query} />
      )}
    </>
  );
}

interface BagItemFormProps {
  /** Read once at mount. Undefined adds an item. */
  initialItem: BagItemFields | undefined;
}

function BagItemForm({ initialItem }: BagItemFormProps): ReactElement {
  const { id: pregnancyId } = usePregnancy();
  const [storedRow] = useState(initialItem);
  const { form, footerProps, deleteButtonProps } = useRecordEditor({
    storedRow,
    schema: z.object({
      title: createTextSchema(MAX_BAG_ITEM_LENGTH)
        .trim()
        .min(1, { error: t`Enter what to pack.` }),
      category: z.enum(BAG_CATEGORIES),
    }),
    defaultValues: {
      title: storedRow ? formatBagItemTitle(storedRow) : '',
      category: storedRow?.category ?? 'labor',
    },
    buildFields: (values, id): BagItemFields => ({
      id,
      pregnancyId,
      suggestionCode: null,
      isPacked: 0,
      isRemoved: 0,
      ...storedRow,
      ...values,
    }),
    saveMutation: useSaveBagItem(),
    deleteMutation: useRemoveBagItem(),
  });
  const { field } = useController({ control: form.control, name: 'category' });
  return (
    <>
      <ScrollContent>
        <Card>
          <FormTextField
            control={form.control}
            name="title"
            label={t`What to pack`}
            autoFocus={!storedRow}
            characterLimit={MAX_BAG_ITEM_LENGTH}
          />
          <Row role="radiogroup" aria-label={t`Section`}>
            {BAG_CATEGORIES.map((category) => (
              <Chip
                key={category}
                role="radio"
                aria-checked={category === field.value}
                isActive={category === field.value}
                label={t(BAG_CATEGORY_NAMES[category])}
                onPress={() => field.onChange(category)}
              />
            ))}
          </Row>
        </Card>
        {deleteButtonProps && (
          <Button label={t`Remove from the list`} variant="dangerText" {...deleteButtonProps} />
        )}
      </ScrollContent>
      <SaveFooter {...footerProps} />
    </>
  );
}
