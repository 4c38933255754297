export const shadows = {
  card: '0 1px 4px rgba(0, 0, 0, 0.06)',
  raised: '0 2px 8px rgba(0, 0, 0, 0.12)',
  floating: '0 4px 14px rgba(0, 101, 244, 0.35)',
  bottomBar: '0 -2px 10px rgba(0, 0, 0, 0.07)',
};
