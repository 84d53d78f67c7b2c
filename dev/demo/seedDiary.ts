import type { DiaryEntry } from "@halfmoon/engine";
import { getPhotoDirectoryUri, getPhotoUri } from "@/services/photos/photoFiles";
import type { Services } from "@/services/services";
import { awardBadges } from "@/state/badges";
import { drawSamplePhoto, getSampleDesigns } from "../standIns/photos/samplePhotos";

const PHOTO_HEIGHT = 1200;
const MILLISECONDS_PER_HOUR = 3_600_000;
const HOURS_BETWEEN_ENTRIES = 25;

/** The oldest entries are saved one by one, so that the diary badges get their dates. */
const BADGE_ENTRY_COUNT = 10;
const NOTES = [
  "Thinner coats this time, and nothing ran into the side walls. Next time I’ll cap the edges.",
  "My left hand is finally catching up.",
  "",
  "Took 50 minutes. Resting my little finger on the table kept the brush steady.",
  "Too close to the cuticle on the ring finger.",
];

/** Replaces the preview's files, and adds `entryCount` entries, about one a day. */
export async function seedDiary(services: Services, entryCount: number): Promise<void> {
  const { files, repository, clock, createId } = services;
  await files.delete(getPhotoDirectoryUri(files));
  await files.delete(files.getUri("cache"));
  if (entryCount === 0) return;

  const barePhoto = await drawSamplePhoto(null, PHOTO_HEIGHT);
  const samples: { designId: string; photo: Uint8Array }[] = [];
  for (const design of getSampleDesigns()) {
    samples.push({ designId: design.id, photo: await drawSamplePhoto(design, PHOTO_HEIGHT) });
  }

  async function storePhoto(bytes: Uint8Array): Promise<string> {
    const fileName = `${createId()}.jpg`;
    await files.write(getPhotoUri(files, fileName), bytes);
    return fileName;
  }

  const now = clock.getNow();
  async function createEntry(index: number): Promise<DiaryEntry> {
    const sample = samples[index % samples.length];
    const age = (index + 1) * HOURS_BETWEEN_ENTRIES * MILLISECONDS_PER_HOUR;
    const createdAt = new Date(now.getTime() - age).toISOString();
    const [beforeUri, afterUri] = await Promise.all([
      storePhoto(barePhoto),
      storePhoto(sample?.photo ?? barePhoto),
    ]);
    const note = NOTES[index % NOTES.length] ?? "";
    return {
      id: createId(),
      beforeUri,
      afterUri,
      note,
      designId: sample?.designId ?? null,
      createdAt,
      updatedAt: createdAt,
    };
  }

  const entries = await Promise.all(
    Array.from({ length: entryCount }, (_, index) => createEntry(index)),
  );
  await repository.write(async (tables) => {
    const oldestEntries = entries.splice(-BADGE_ENTRY_COUNT).reverse();
    for (const entry of oldestEntries) {
      await tables.diary.saveEntry(entry);
      await awardBadges(tables, entry.createdAt);
    }
    await Promise.all(entries.map((entry) => tables.diary.saveEntry(entry)));
  });
}
