import type { Services } from "@/services/services";

export async function seedDiary(_services: Services, _entryCount: number): Promise<void> {}
