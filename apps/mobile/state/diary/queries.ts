import type { DiaryEntry } from "@halfmoon/engine";
import {
  type UseInfiniteQueryResult,
  type UseQueryResult,
  useInfiniteQuery,
  useQuery,
} from "@tanstack/react-query";
import { useServices } from "@/services/services";
import { useRepositoryQuery } from "../repositoryHooks";
import { type DraftDetails, findDraftDetails } from "./drafts";
import { ensureThumbnail } from "./photoStorage";

const PAGE_SIZE = 24;

/** The loaded entries, newest first: all of them, or those linked to `designId`. */
export function useDiaryEntries(designId?: string): UseInfiniteQueryResult<DiaryEntry[]> {
  const { repository } = useServices();
  return useInfiniteQuery({
    queryKey: ["diary", "entries", designId],
    queryFn: ({ pageParam }) =>
      repository.read(({ diary }) =>
        diary.listEntries({ limit: PAGE_SIZE, designId, cursor: pageParam }),
      ),
    initialPageParam: undefined as DiaryEntry | undefined,
    getNextPageParam: (page) => page[PAGE_SIZE - 1],
    select: ({ pages }) => pages.flat(),
    // Otherwise every later change would reload each page that was ever scrolled to.
    gcTime: 0,
  });
}

export function useDiaryEntryCount(): UseQueryResult<number> {
  return useRepositoryQuery(["diary", "entryCount"], ({ diary }) => diary.countEntries());
}

/** The data is `null` if `draftId` is the id of an entry that does not exist. */
export function useDraftDetails(draftId: string): UseQueryResult<DraftDetails | null> {
  return useRepositoryQuery(["diary", "draft", draftId], (tables) =>
    findDraftDetails(tables, draftId),
  );
}

/** Like `useDraftDetails`, but read anew for each editor, which copies the note into its state. */
export function useEditorDetails(draftId: string): UseQueryResult<DraftDetails | null> {
  const { repository } = useServices();
  return useQuery({
    queryKey: ["diary", "editor", draftId],
    queryFn: () => repository.read((tables) => findDraftDetails(tables, draftId)),
    gcTime: 0,
  });
}

export function useThumbnailUri(fileName: string): UseQueryResult<string> {
  const services = useServices();
  return useQuery({
    queryKey: ["diary", "thumbnail", fileName],
    queryFn: ({ signal }) => ensureThumbnail(services, fileName, signal),
    // The system may empty the cache while the app runs, so each mount checks the file again.
    gcTime: 0,
  });
}
