// Outside both guarded groups, so that a new phone can restore before onboarding.
// Without `redirectTo`, a closed guard falls back to the shortest route name, so keep this one long.
export { RestoreScreen as default } from "@/components/features/settings/RestoreScreen";
