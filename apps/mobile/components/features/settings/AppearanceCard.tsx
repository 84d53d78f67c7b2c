import type { Profile } from "@halfmoon/engine";
import type { ReactNode } from "react";
import { SKIN_PALETTES } from "@/components/drawing/skinTones";
import { Card } from "@/components/ui/Card";
import { Deferred } from "@/components/ui/Deferred";
import { Divider } from "@/components/ui/Divider";
import { ListRow } from "@/components/ui/ListRow";
import { SkinTonePicker } from "@/components/ui/SkinTonePicker";
import { TextButton } from "@/components/ui/TextButton";
import { useUpdateProfile } from "@/state/profile";
import { SkinTonePreview } from "./SkinTonePreview";
import { ThemePicker } from "./ThemePicker";

export function AppearanceCard({ profile }: { profile: Profile }): ReactNode {
  const updateProfile = useUpdateProfile();
  const { theme, skinTone } = profile;
  return (
    <Card>
      <ThemePicker value={theme} onChange={(value) => updateProfile.mutate({ theme: value })} />
      <Divider />
      <ListRow
        title="Skin tone in drawings"
        subtitle={skinTone ? SKIN_PALETTES[skinTone].name : "A mix of all five"}
        trailing={
          skinTone && (
            <TextButton label="Mix all" onPress={() => updateProfile.mutate({ skinTone: null })} />
          )
        }
      />
      <Deferred>
        <SkinTonePreview skinTone={skinTone} />
        <SkinTonePicker
          value={skinTone}
          onChange={(value) => updateProfile.mutate({ skinTone: value })}
        />
      </Deferred>
    </Card>
  );
}
