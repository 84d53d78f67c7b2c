// Outside both guarded groups, so that a new phone can restore before onboarding.
export { RestoreScreen as default } from "@/components/features/settings/RestoreScreen";
