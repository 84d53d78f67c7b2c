import type { PrepCase } from "@halfmoon/content";
import type { PrepScene } from "./scene";
import { bentBit } from "./scenes/bentBit";
import { bitAngle } from "./scenes/bitAngle";
import { bitRings } from "./scenes/bitRings";
import { bitSpeed } from "./scenes/bitSpeed";
import { buffedNail } from "./scenes/buffedNail";
import { cureTime } from "./scenes/cureTime";
import { disinfectantJar } from "./scenes/disinfectantJar";
import { fileGrits } from "./scenes/fileGrits";
import { filingDust } from "./scenes/filingDust";
import { gelOnSkin } from "./scenes/gelOnSkin";
import { gloveSpill } from "./scenes/gloveSpill";
import { greenStain } from "./scenes/greenStain";
import { heatSpike } from "./scenes/heatSpike";
import { itchyFingers } from "./scenes/itchyFingers";
import { lastLayer } from "./scenes/lastLayer";
import { ledLight } from "./scenes/ledLight";
import { openAcetone } from "./scenes/openAcetone";
import { sideWall } from "./scenes/sideWall";
import { thumbInLamp } from "./scenes/thumbInLamp";
import { usedTools } from "./scenes/usedTools";

export const prepScenes: Record<PrepCase["imageRef"], PrepScene> = {
  bentBit,
  bitAngle,
  bitRings,
  bitSpeed,
  buffedNail,
  cureTime,
  disinfectantJar,
  fileGrits,
  filingDust,
  gelOnSkin,
  gloveSpill,
  greenStain,
  heatSpike,
  itchyFingers,
  lastLayer,
  ledLight,
  openAcetone,
  sideWall,
  thumbInLamp,
  usedTools,
};
