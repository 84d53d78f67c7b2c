export { SessionScreen as default } from "@/components/features/session/SessionScreen";
