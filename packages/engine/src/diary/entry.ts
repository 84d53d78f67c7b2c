export const PHOTO_SLOTS = ["before", "after"] as const;

export type PhotoSlot = (typeof PHOTO_SLOTS)[number];

export interface DiaryEntry {
  id: string;
  /** A file name in the photo directory, whose absolute URI changes with iOS app updates. */
  beforeUri: string;
  afterUri: string;
  note: string;
  designId: string | null;
  createdAt: string;
  updatedAt: string;
}
