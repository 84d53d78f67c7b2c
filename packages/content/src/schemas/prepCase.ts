import { z } from "zod";
import { choiceTaskSchema, textSchema } from "./common.ts";

export const prepCaseSchema = choiceTaskSchema.extend({
  topic: z.enum(["files", "bits", "lamps", "workstation"]),
  /** The key of the illustration in the app's `prepScenes`. */
  imageRef: z.enum([
    "fileGrits",
    "gelOnSkin",
    "openAcetone",
    "bitRings",
    "usedTools",
    "thumbInLamp",
    "disinfectantJar",
    "bitAngle",
    "buffedNail",
    "cureTime",
    "filingDust",
    "bitSpeed",
    "greenStain",
    "heatSpike",
    "gloveSpill",
    "lastLayer",
    "sideWall",
    "ledLight",
    "bentBit",
    "itchyFingers",
  ]),
  safetyNote: textSchema,
});

export type PrepCase = z.infer<typeof prepCaseSchema>;
