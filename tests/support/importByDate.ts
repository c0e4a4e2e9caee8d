import { buildImage, renderDiary } from './diary';
import { pressButton, readStoredRecords } from './renderApp';

/** Returns a different image for each of `takenDates`. */
export function buildDatedImages(...takenDates) {
  return takenDates.map((takenDate, index) => buildImage({ takenDate, subject: `photo ${index}` }));
}

export async function choosePhotos(services, images) {
  services.photoState.selection = images;
  await pressButton(/^Choose (more )?photos$/);
}

export async function renderImport(images, records) {
  const services = await renderDiary(records);
  await pressButton('Add photos by date');
  await choosePhotos(services, images);
  return services;
}

/** Returns each entry's date followed by the types of its photos, by date and then the fullest first. */
export async function readDays(services) {
  const { entries, photos } = await readStoredRecords(services);
  return entries
    .map(({ id, date }) => [date, ...photos.filter(({ entryId }) => entryId === id).map(({ kind }) => kind)])
    .sort((first, second) => first[0].localeCompare(second[0]) || second.length - first.length);
}
