import type { NoticeActions, SliceContext } from './types';

export function createNoticeSlice({ setState }: SliceContext): NoticeActions {
  return {
    showMessage: (textKey) => setState({ notice: { kind: 'message', textKey } }),
    dismissNotice: () => setState({ notice: null }),
  };
}
