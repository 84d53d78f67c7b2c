export { AboutScreen as default } from "@/components/features/settings/AboutScreen";
