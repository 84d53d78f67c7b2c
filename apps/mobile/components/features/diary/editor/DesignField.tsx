import type { Design } from "@halfmoon/content";
import type { ReactNode } from "react";
import { Card } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { IconTile } from "@/components/ui/Tile";
import { DesignRow } from "../DesignRow";

interface DesignFieldProps {
  design: Design | undefined;
  onPress: () => void;
}

export function DesignField({ design, onPress }: DesignFieldProps): ReactNode {
  return (
    <Card variant="list">
      {design ? (
        <DesignRow design={design} subtitle="Change design" onPress={onPress} />
      ) : (
        <ListRow
          title="Link a design"
          subtitle="Optional"
          leading={<IconTile icon="color-palette-outline" tone="accent" size={56} />}
          onPress={onPress}
        />
      )}
    </Card>
  );
}
