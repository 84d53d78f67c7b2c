import { type ReactNode, useState } from "react";
import { TextInput, type TextInputProps, View } from "react-native";
import { radius, sizes, spacing, typography } from "@/theme/tokens";
import { createThemedStyles, useStyles, useTheme } from "@/theme/useTheme";
import { Icon, type IconName } from "./Icon";

interface TextFieldProps extends Omit<TextInputProps, "style" | "onBlur"> {
  /** Read by screen readers. */
  label: string;
  icon?: IconName;
  trailing?: ReactNode;
}

export function TextField({ label, icon, trailing, onFocus, ...props }: TextFieldProps): ReactNode {
  const styles = useStyles(themedStyles);
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.field, isFocused && styles.focused]}>
      {icon && <Icon name={icon} size={20} color="textSecondary" />}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.accent}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, props.multiline && styles.multiline]}
        {...props}
      />
      {trailing}
    </View>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  field: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.button - 2,
    paddingTop: spacing.xs,
    paddingBottom: 0,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.textPrimary,
  },
  multiline: {
    ...typography.body,
    minHeight: 120,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    textAlignVertical: "top",
  },
}));
