import { defineStyles, gaps } from '../../theme';

export const useCardStyles = defineStyles((palette) => ({
  section: {
    gap: gaps.small,
    paddingTop: gaps.medium,
    borderTopWidth: 1,
    borderColor: palette.border,
  },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  columns: { flexDirection: 'row', gap: gaps.large },
  column: { flex: 1, gap: 2, justifyContent: 'space-between' },
}));
