export { SaveBackupScreen as default } from "@/components/features/settings/SaveBackupScreen";
