import {
  convertTimeOfDayToDate,
  type Profile,
  parseTimeOfDay,
  serializeTimeOfDay,
  type TimeOfDay,
} from "@halfmoon/engine";
import { type ReactNode, useState } from "react";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Divider } from "@/components/ui/Divider";
import { ListRow } from "@/components/ui/ListRow";
import { ErrorNotice } from "@/components/ui/Notice";
import { Sheet } from "@/components/ui/Sheet";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { IconTile } from "@/components/ui/Tile";
import { useServices } from "@/services/services";
import { useChangeReminder, useReminderPermissionStore } from "@/state/reminder";

/** Formats `time` as the phone's locale does, such as "7:00 PM" or "19:00". */
function formatTimeOfDay(time: TimeOfDay): string {
  return convertTimeOfDayToDate(time).toLocaleTimeString(undefined, {
    hour: "numeric",
    minute: "2-digit",
  });
}

interface TimeFormProps {
  initialTime: TimeOfDay;
  onSave: (time: TimeOfDay) => void;
}

function TimeForm({ initialTime, onSave }: TimeFormProps): ReactNode {
  const { TimePicker } = useServices();
  const [time, setTime] = useState(initialTime);
  return (
    <>
      <TimePicker initialTime={initialTime} onChange={setTime} />
      <Button label="Save time" onPress={() => onSave(time)} />
    </>
  );
}

export function ReminderCard({ profile }: { profile: Profile }): ReactNode {
  const { openSystemSettings } = useServices();
  const changeReminder = useChangeReminder();
  const isDenied = useReminderPermissionStore((permission) => permission.isDenied);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const pendingChanges = changeReminder.isPending ? changeReminder.variables : {};
  const { reminderOn, reminderTime } = { ...profile, ...pendingChanges };
  const time = parseTimeOfDay(reminderTime);

  function saveTime(newTime: TimeOfDay): void {
    setIsSheetOpen(false);
    changeReminder.mutate({ reminderTime: serializeTimeOfDay(newTime) });
  }

  return (
    <>
      <Card variant="list">
        <SwitchRow
          title="Daily reminder"
          subtitle={reminderOn ? "Once a day" : "Off"}
          leading={<IconTile icon="notifications-outline" tone="accent" />}
          isOn={reminderOn}
          onChange={(isOn) => changeReminder.mutate({ reminderOn: isOn })}
        />
        {profile.reminderOn && (
          <>
            <Divider />
            <ListRow
              title="Time"
              subtitle={`Around ${formatTimeOfDay(time)}`}
              leading={<IconTile icon="time-outline" tone="warning" />}
              onPress={() => setIsSheetOpen(true)}
            />
          </>
        )}
        <Sheet title="Reminder time" isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
          <TimeForm initialTime={time} onSave={saveTime} />
        </Sheet>
      </Card>
      {isDenied && !reminderOn && (
        <ErrorNotice
          message="Notifications are off for Halfmoon. Allow them in your phone’s settings, then turn the reminder on."
          action={{ label: "Open phone settings", onPress: () => void openSystemSettings() }}
        />
      )}
    </>
  );
}
