import { createStyles, fonts, radius, spacing, typography } from '@/theme';

/** The keys are the node types of react-native-markdown-display. Text styles are inherited. */
export const useMarkdownStyles = createStyles(({ colors, tones }) => {
  const minorHeading = { ...typography.title, marginTop: spacing.xs };
  const codeBlock = {
    ...typography.body,
    padding: spacing.md,
    borderRadius: radius.md,
    backgroundColor: colors.field,
  };
  const cell = { flex: 1, paddingHorizontal: spacing.md, paddingVertical: 10 };
  return {
    body: { ...typography.reading, color: colors.text, gap: spacing.lg },
    paragraph: { gap: spacing.sm },
    heading1: { ...typography.headlineSmall, marginTop: spacing.md, marginBottom: -spacing.xs },
    heading2: { ...typography.titleLarge, marginTop: spacing.md, marginBottom: -spacing.xs },
    heading3: { ...typography.titleMedium, marginTop: spacing.sm, marginBottom: -spacing.xs },
    heading4: minorHeading,
    heading5: minorHeading,
    heading6: minorHeading,
    strong: { fontFamily: fonts.semiBold },
    em: { fontFamily: fonts.italic },
    link: { color: tones.primary.text, fontFamily: fonts.medium, textDecorationLine: 'underline' },
    blockquote: {
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
      borderLeftWidth: 4,
      borderLeftColor: colors.primary,
      borderTopRightRadius: radius.md,
      borderBottomRightRadius: radius.md,
      backgroundColor: tones.primary.tint,
    },
    bullet_list: { gap: spacing.sm },
    ordered_list: { gap: spacing.md },
    hr: { height: 1, backgroundColor: colors.border },
    code_inline: { backgroundColor: colors.field },
    code_block: codeBlock,
    fence: codeBlock,
    table: typography.body,
    thead: { ...typography.bodyStrong, backgroundColor: colors.field },
    tr: { flexDirection: 'row' },
    th: cell,
    td: { ...cell, borderTopWidth: 1, borderTopColor: colors.border },
  };
});
