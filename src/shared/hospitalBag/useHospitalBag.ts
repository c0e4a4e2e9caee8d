import { plural } from '@lingui/core/macro';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useSaveRecord } from '@/src/shared/database/useSaveRecord';
import {
  createRecordsQuery,
  useOptimisticRecords,
  type OptimisticRecords,
} from '@/src/shared/pregnancy/useOptimisticRecords';
import { usePregnancy } from '@/src/shared/pregnancy/usePregnancy';
import { offerUndo } from '@/src/shared/stores/undoRun';
import { BAG_ITEM_TYPE, type BagItem } from './bagItemRecord';
import { listBagItems, type BagItemFields } from './bagList';

const BAG_ITEMS_KEY = ['bagItems'];

export const BAG_ITEMS_QUERY = createRecordsQuery(BAG_ITEMS_KEY, BAG_ITEM_TYPE);

interface HospitalBag extends OptimisticRecords<BagItem> {
  /** Undefined while loading. */
  items: BagItemFields[] | undefined;
}

export function useHospitalBag(): HospitalBag {
  const { id } = usePregnancy();
  const records = useOptimisticRecords(BAG_ITEMS_QUERY, BAG_ITEM_TYPE);
  return { ...records, items: records.query.data && listBagItems(records.query.data, id) };
}

export function useSaveBagItem(): UseMutationResult<void, Error, BagItemFields> {
  return useSaveRecord(BAG_ITEMS_KEY, BAG_ITEM_TYPE);
}

/** A removed item keeps its row, or a suggested one would return. */
export function useRemoveBagItem(): UseMutationResult<void, Error, BagItemFields> {
  const { mutateAsync: saveItem } = useSaveBagItem();
  return useMutation({
    async mutationFn(item: BagItemFields) {
      await saveItem({ ...item, isRemoved: 1 });
      offerUndo({
        runKey: BAG_ITEM_TYPE.name,
        undoDeletion: () => saveItem(item),
        formatMessage: (count) => plural(count, { one: 'Item removed', other: '# items removed' }),
        isForNextScreen: true,
      });
    },
  });
}
