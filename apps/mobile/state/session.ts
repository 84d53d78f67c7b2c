import type { BadgeId, TaskType } from "@halfmoon/content";
import {
  AREA_SCORE_WINDOW,
  type Attempt,
  type DateKey,
  planSession,
  replaceRemovedTasks,
  type Session,
} from "@halfmoon/engine";
import { type UseQueryResult, useQuery } from "@tanstack/react-query";
import { type Services, useServices } from "@/services/services";
import type { Tables } from "@/storage/tables";
import { allTaskRefs, readTaskRecords } from "./taskRecords";

export interface SessionDetails {
  session: Session;
  attempts: Attempt[];
  /** The badges that this session's attempts earned. */
  badgeIds: BadgeId[];
}

async function readRecentScores(tables: Tables, area: TaskType): Promise<number[]> {
  const attempts = await tables.attempts.listRecent(area, AREA_SCORE_WINDOW);
  return attempts.map(({ score }) => score);
}

/** The stored plan can name a task that an app update has since removed. */
export async function findSession(tables: Tables, date: DateKey): Promise<Session | undefined> {
  const session = await tables.sessions.findByDate(date);
  if (!session) return undefined;
  return replaceRemovedTasks(session, await tables.attempts.listBySession(session.id), allTaskRefs);
}

/** Returns the stored session of `date`, planning and storing it first if there is none. */
export async function ensureSession(
  tables: Tables,
  date: DateKey,
  newSessionId: string,
): Promise<Session> {
  const storedSession = await findSession(tables, date);
  if (storedSession) return storedSession;

  const { level, goals } = await tables.profile.get();
  const taskRefs = planSession({
    today: date,
    level,
    goals,
    tasks: allTaskRefs,
    taskRecords: await readTaskRecords(tables),
    recentScores: {
      shape: await readRecentScores(tables, "shape"),
      mistake: await readRecentScores(tables, "mistake"),
      color: await readRecentScores(tables, "color"),
      prep: await readRecentScores(tables, "prep"),
    },
  });
  const session: Session = {
    id: newSessionId,
    date,
    taskRefs,
    status: "pending",
    completedAt: null,
  };
  await tables.sessions.save(session);
  return session;
}

async function loadSessionDetails(
  { repository, createId }: Services,
  date: DateKey,
): Promise<SessionDetails> {
  // Reading first keeps a stored session available while writes fail.
  const session =
    (await repository.read((tables) => findSession(tables, date))) ??
    (await repository.write((tables) => ensureSession(tables, date, createId())));

  return repository.read(async (tables) => {
    const attempts = await tables.attempts.listBySession(session.id);
    // A badge is stored with the timestamp of the attempt that earned it.
    const badgeIds = (await tables.progress.listBadges())
      .filter(({ at }) => attempts.some(({ createdAt }) => createdAt === at))
      .map(({ badgeId }) => badgeId);
    return { session, attempts, badgeIds };
  });
}

export function useSession(date: DateKey): UseQueryResult<SessionDetails> {
  const services = useServices();
  return useQuery({
    queryKey: ["session", date],
    queryFn: () => loadSessionDetails(services, date),
  });
}
