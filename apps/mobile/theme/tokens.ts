export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { control: 12, card: 16, canvas: 24, pill: 999 } as const;

export const sizes = { touchTarget: 44, button: 52 } as const;

export const shadows = { raised: "0 6px 20px rgba(40, 24, 20, 0.16)" } as const;

/** Milliseconds. */
export const durations = { fast: 150, regular: 220, slow: 300 } as const;

/** One family per weight: Android falls back to the system font when `fontWeight` is set. */
export const fontFamilies = {
  regular: "LeagueSpartan_400Regular",
  semibold: "LeagueSpartan_600SemiBold",
  bold: "LeagueSpartan_700Bold",
} as const;

export const typography = {
  title: { fontFamily: fontFamilies.bold, fontSize: 31, lineHeight: 36 },
  heading: { fontFamily: fontFamilies.bold, fontSize: 25, lineHeight: 30 },
  subheading: { fontFamily: fontFamilies.bold, fontSize: 20, lineHeight: 25 },
  body: { fontFamily: fontFamilies.regular, fontSize: 17, lineHeight: 22 },
  bodyStrong: { fontFamily: fontFamilies.bold, fontSize: 17, lineHeight: 22 },
  secondary: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 20 },
  secondaryStrong: { fontFamily: fontFamilies.semibold, fontSize: 15, lineHeight: 20 },
  label: { fontFamily: fontFamilies.semibold, fontSize: 13, lineHeight: 17 },
  eyebrow: {
    fontFamily: fontFamilies.semibold,
    fontSize: 13,
    lineHeight: 17,
    letterSpacing: 0.8,
    textTransform: "uppercase",
  },
} as const;
