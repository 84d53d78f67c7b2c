import type { Profile } from "@halfmoon/engine";
import type { Database } from "../database";

type ProfileRow = Omit<Profile, "goals" | "reminderOn"> & { goals: string; reminderOn: number };

export class ProfileTable {
  constructor(private readonly database: Database) {}

  async find(): Promise<Profile | null> {
    const [row] = await this.database.getAllAsync<ProfileRow>(
      `SELECT level, goals, theme, skin_tone AS skinTone, reminder_on AS reminderOn,
         reminder_time AS reminderTime, created_at AS createdAt
       FROM profile`,
      [],
    );
    return row ? { ...row, goals: JSON.parse(row.goals), reminderOn: row.reminderOn === 1 } : null;
  }

  async get(): Promise<Profile> {
    const profile = await this.find();
    if (!profile) throw new Error("Table profile has no row: onboarding is not complete.");
    return profile;
  }

  async save(profile: Profile): Promise<void> {
    await this.database.runAsync(
      `INSERT OR REPLACE INTO profile (id, level, goals, theme, skin_tone, reminder_on, reminder_time, created_at)
       VALUES (1, ?, ?, ?, ?, ?, ?, ?)`,
      [
        profile.level,
        JSON.stringify(profile.goals),
        profile.theme,
        profile.skinTone,
        Number(profile.reminderOn),
        profile.reminderTime,
        profile.createdAt,
      ],
    );
  }
}
