import { Portal, PortalProvider } from '@gorhom/portal';
import { useImperativeHandle } from 'react';

function BottomSheetModal({ ref, children }) {
  useImperativeHandle(ref, () => ({ present() {}, dismiss() {} }));
  return <Portal>{children}</Portal>;
}

/** The library's mock, but with the portal that puts a sheet outside the navigator. */
export const fakeBottomSheet = {
  ...require('@gorhom/bottom-sheet/mock'),
  BottomSheetModal,
  BottomSheetModalProvider: PortalProvider,
};
