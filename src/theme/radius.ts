export const radius = { sm: 8, md: 12, lg: 16, tabBar: 20, dialog: 24, header: 48, pill: 999 };
