import { countNoteCharacters, MAXIMUM_NOTE_LENGTH } from "@halfmoon/engine";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { formatCount } from "@/components/ui/formatCount";
import { formatNumber } from "@/components/ui/formatNumber";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { Text } from "@/components/ui/Text";
import { TextField } from "@/components/ui/TextField";
import { useAnnouncement } from "@/components/ui/useAnnouncement";
import { spacing } from "@/theme/tokens";

interface NoteFieldProps {
  note: string;
  isUnstored: boolean;
  onChange: (note: string) => void;
  onFocus: () => void;
}

function FieldError({ message }: { message: string }): ReactNode {
  useAnnouncement(message);
  return (
    <Text variant="label" color="error" style={styles.hint}>
      {message}
    </Text>
  );
}

/** Accepts text beyond the limit and says so, since cutting off a pasted note would lose it. */
export function NoteField({ note, isUnstored, onChange, onFocus }: NoteFieldProps): ReactNode {
  const characterCount = countNoteCharacters(note);
  const excessCount = characterCount - MAXIMUM_NOTE_LENGTH;

  function renderHint(): ReactNode {
    if (excessCount > 0) {
      return (
        <FieldError message={`Shorten your note by ${formatCount(excessCount, "character")}`} />
      );
    }
    if (isUnstored) return <FieldError message="We couldn’t keep this in your draft" />;
    return (
      <Text variant="label" color="textSecondary" style={styles.hint}>
        Your note isn’t shared
      </Text>
    );
  }

  return (
    <View style={styles.field}>
      <SectionHeader title="Note" detail="Optional" />
      <TextField
        label="Note"
        placeholder="What worked? What will you change next time?"
        multiline
        numberOfLines={5}
        value={note}
        onChangeText={onChange}
        onFocus={onFocus}
      />
      <View style={styles.footer}>
        {renderHint()}
        <Text variant="label" color={excessCount > 0 ? "error" : "textSecondary"}>
          {formatNumber(characterCount)}/{MAXIMUM_NOTE_LENGTH}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  footer: { flexDirection: "row", gap: spacing.md },
  hint: { flex: 1 },
});
