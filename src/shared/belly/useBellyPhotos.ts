import type { UseQueryResult } from '@tanstack/react-query';
import { useStorageQuery, type StorageQuery } from '@/src/shared/database/useStorage';
import { selectDatedPhotos } from '@/src/shared/diary/diaryRepository';
import { DIARY_KEY } from '@/src/shared/diary/useDiary';
import type { Pregnancy } from '@/src/shared/pregnancy/pregnancyRecord';
import { usePregnancies, usePregnancy } from '@/src/shared/pregnancy/usePregnancy';
import type { SqlConnection } from '@/src/shared/services/Sqlite';
import { useSettings } from '@/src/shared/settings/useSettings';
import { isTakenInPregnancy, listComparablePregnancies, type BellyPhoto } from './bellyPhotos';

export interface BellySeries {
  pregnancy: Pregnancy;
  /** Oldest first. */
  photos: BellyPhoto[];
}

export interface BellyPhotos {
  /** Those of the open pregnancy, oldest first. */
  photos: BellyPhoto[];
  /** The comparable pregnancies that have a photo, the latest first. */
  earlierSeries: BellySeries[];
}

export function canComparePhotos({ photos, earlierSeries }: BellyPhotos): boolean {
  return photos.length > 0 && photos.length + earlierSeries.length > 1;
}

async function selectBellyPhotos(database: SqlConnection, pregnancy: Pregnancy): Promise<BellyPhoto[]> {
  const photos = await selectDatedPhotos(database, pregnancy.id, { kind: 'belly' });
  return photos.map((photo) => ({ ...photo, pregnancy }));
}

export function useBellyPhotosQuery(): StorageQuery<BellyPhotos> {
  const openPregnancy = usePregnancy();
  const { revealedPregnancyIds } = useSettings();
  const pregnancies = usePregnancies().data ?? [];
  const earlierPregnancies = listComparablePregnancies(pregnancies, openPregnancy, revealedPregnancyIds);
  return {
    queryKey: [...DIARY_KEY, 'belly', openPregnancy, earlierPregnancies],
    async selectData(database) {
      const earlierSeries: BellySeries[] = [];
      for (const pregnancy of earlierPregnancies) {
        const photos = (await selectBellyPhotos(database, pregnancy)).filter(isTakenInPregnancy);
        if (photos.length > 0) earlierSeries.push({ pregnancy, photos });
      }
      return { photos: await selectBellyPhotos(database, openPregnancy), earlierSeries };
    },
  };
}

export function useBellyPhotos(): UseQueryResult<BellyPhotos> {
  return useStorageQuery(useBellyPhotosQuery());
}
