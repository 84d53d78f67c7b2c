export { checkBackup } from "./checkBackup";
export { restoreBackup } from "./restoreBackup";
export { writeBackup } from "./writeBackup";
